import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Colors, Radius, Spacing } from '@/constants/theme';

const VARIANTS = {
  own: { fill: Colors.primary, textColor: 'textInverse', captionColor: 'textInverse' },
  other: { fill: Colors.inputFill, textColor: 'text', captionColor: 'textMuted' },
  failed: { fill: Colors.errorFill, textColor: 'text', captionColor: 'error' },
} as const;

interface BubbleProps {
  variant: keyof typeof VARIANTS;
  authorName?: string;
  text: string;
  /** The time, or the delivery state. */
  caption: string;
}

export function Bubble({ variant, authorName, text, caption }: BubbleProps): ReactElement {
  const { fill, textColor, captionColor } = VARIANTS[variant];
  return (
    <View
      accessible
      style={[
        styles.bubble,
        variant === 'other' ? styles.incoming : styles.outgoing,
        { backgroundColor: fill },
      ]}
    >
      {authorName ? (
        <Text variant="caption" weight="semibold" color="primaryDark" numberOfLines={1}>
          {authorName}
        </Text>
      ) : null}
      <Text selectable color={textColor} style={styles.text}>
        {text}
      </Text>
      <Text variant="caption" color={captionColor} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '75%',
    flexShrink: 1,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.md,
  },
  incoming: { borderBottomStartRadius: Spacing.xs },
  outgoing: { alignSelf: 'flex-end', borderBottomEndRadius: Spacing.xs },
  text: { writingDirection: 'auto' },
  caption: { alignSelf: 'flex-end' },
});
