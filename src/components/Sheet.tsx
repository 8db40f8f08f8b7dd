import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Colors, Radius, Spacing } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { t } from '@/i18n';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
}

/**
 * Open while it is mounted. iOS ignores a second modal, so a flow with several steps changes the
 * content of one sheet. A sheet covers toasts, so it shows its errors with `ErrorNotice`.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const animationType = useIsMotionReduced() ? 'none' : 'fade';
  // A modal would also cover a screen that a notification or a link opens above this one.
  const isFocused = useIsFocused();
  const titleVariant = useIsNarrow() ? 'heading' : 'title';
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const isScrollable = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + Spacing.lg }]}
        />
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, Spacing.lg) }]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant={titleVariant}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={[styles.footer, isScrollable && styles.divided]}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: Colors.overlay },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: Radius.xl,
    borderTopEndRadius: Radius.xl,
    backgroundColor: Colors.background,
  },
  header: {
    paddingTop: Spacing.md,
    paddingBottom: Spacing.xs,
    paddingStart: Spacing.lg,
    paddingEnd: Spacing.xs,
  },
  // With `flex: 1`, a scroll view inside a content-sized parent has no height on a phone.
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.xs },
  footer: { paddingHorizontal: Spacing.lg, paddingTop: Spacing.md },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: Colors.border },
});
