import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Colors, MIN_TOUCH_TARGET, Radius, Shadows, Spacing } from '@/constants/theme';
import { useServices } from '@/services/context';
import { hideToast, useToastStore } from '@/stores/toast';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    haptics.playFeedback(toast.tone);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics, toast]);

  if (!toast) return null;
  return (
    <Row
      role="alert"
      gap="md"
      style={[styles.toast, { top: insets.top + MIN_TOUCH_TARGET + Spacing.sm }]}
    >
      <Icon
        name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
        color="textInverse"
      />
      <Text variant="label" color="textInverse">
        {toast.message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: Spacing.lg,
    end: Spacing.lg,
    padding: Spacing.lg,
    borderRadius: Radius.md,
    backgroundColor: Colors.bannerFill,
    boxShadow: Shadows.raised,
    pointerEvents: 'none',
  },
});
