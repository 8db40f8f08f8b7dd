import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors, Radius, Spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  success: { fill: Colors.tintStrong, color: 'primaryDark' },
  warning: { fill: Colors.warningFillStrong, color: 'warningText' },
  error: { fill: Colors.errorFill, color: 'error' },
  neutral: { fill: Colors.neutralFill, color: 'textSecondary' },
  accent: { fill: Colors.accent, color: 'onAccent' },
  overlay: { fill: Colors.overlay, color: 'textInverse' },
} as const;

export type PillTone = keyof typeof TONES;

interface StatusPillProps {
  label: string;
  tone?: PillTone;
  icon?: IconName;
}

export function StatusPill({ label, tone = 'success', icon }: StatusPillProps): ReactElement {
  const { fill, color } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" weight="semibold" color={color} isCompact>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: Radius.pill,
  },
});
