import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '@/constants/theme';

import { CountBadge } from './CountBadge';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface QuickActionProps extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  icon: IconName;
  label: string;
  badgeCount?: number;
  isDisabled?: boolean;
}

/** An icon tile above its label. Several share a `Row` equally. */
export function QuickAction({
  icon,
  label,
  badgeCount = 0,
  isDisabled = false,
  ...props
}: QuickActionProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} style={styles.action} {...props}>
      <View>
        <IconTile
          icon={icon}
          size={50}
          color={isDisabled ? 'textMuted' : 'primary'}
          fill={isDisabled ? 'neutralFill' : 'tint'}
        />
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text
        variant="caption"
        weight="medium"
        color={isDisabled ? 'textMuted' : 'text'}
        isCentered
        isCompact
        numberOfLines={2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: Spacing.xs },
  badge: { position: 'absolute', top: -Spacing.xs, end: -Spacing.xs },
});
