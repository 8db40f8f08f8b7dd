import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Colors, Radius, Spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useServices } from '@/services/context';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TONES = {
  success: { fill: Colors.tintSubtle, border: Colors.tintBorder, color: 'primaryDark' },
  warning: { fill: Colors.warningFill, border: Colors.warningBorder, color: 'warningText' },
  error: { fill: Colors.errorFill, border: Colors.errorFill, color: 'error' },
  neutral: { fill: Colors.neutralFill, border: Colors.neutralFill, color: 'textSecondary' },
} as const;

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  trailing?: ReactNode;
}

export function Notice({
  icon,
  title,
  message,
  tone = 'warning',
  trailing,
}: NoticeProps): ReactElement {
  const { fill, border, color } = TONES[tone];
  const hasRoomForIcon = !useIsNarrow() || !trailing;
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: fill, borderColor: border }]}>
      {hasRoomForIcon && <Icon name={icon} size={22} color={color} />}
      <Column isFlexible accessible role={tone === 'error' ? 'alert' : undefined}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

/** Says why a mutation failed. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { haptics } = useServices();
  useEffect(() => {
    if (!error) return;
    haptics.playFeedback('error');
    AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
  }, [error, haptics]);
  return error ? (
    <Notice tone="error" icon="alert-circle-outline" title={getErrorMessage(error)} />
  ) : null;
}

/** A quiet line of explanation beside an icon. */
export function Hint({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color="textMuted" />
      <Text variant="detail" color="textMuted">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: Spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: Radius.md,
  },
});
