import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Colors, Radius, Spacing } from '@/constants/theme';
import { useServices } from '@/services/context';

const TONES = {
  pending: { ring: Colors.warningFill, fill: Colors.warningFillStrong },
  success: { ring: Colors.tintStrong, fill: Colors.primary },
  error: { ring: Colors.errorFill, fill: Colors.error },
} as const;

interface PaymentOutcomeProps {
  tone: keyof typeof TONES;
  /** Replaces the tone's check mark or cross. */
  icon?: IconName;
  title: string;
  message: string;
}

export function PaymentOutcome({
  tone,
  icon = tone === 'success' ? 'checkmark' : 'close',
  title,
  message,
}: PaymentOutcomeProps): ReactElement {
  const { haptics } = useServices();
  useEffect(() => {
    if (tone !== 'pending') haptics.playFeedback(tone);
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title, tone]);

  return (
    <Column align="center" justify="center" gap="sm" style={styles.container}>
      <View aria-hidden style={[styles.ring, { backgroundColor: TONES[tone].ring }]}>
        <View style={[styles.disc, { backgroundColor: TONES[tone].fill }]}>
          {tone === 'pending' ? (
            <ActivityIndicator size="large" color={Colors.warningText} />
          ) : (
            <Icon name={icon} size={40} color="textInverse" />
          )}
        </View>
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: Spacing.md },
  ring: { padding: Spacing.md, marginBottom: Spacing.sm, borderRadius: Radius.pill },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
  },
});
