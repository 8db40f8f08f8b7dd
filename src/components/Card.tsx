import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CARD_PADDING, Colors, Radius, Shadows, Spacing } from '@/constants/theme';

import { Divider } from './Layout';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the card one control. A screen reader then cannot reach controls inside it. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps): ReactElement {
  const cardStyle = [styles.card, styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card without padding that draws a divider between its rows. */
export function ListCard({ children, style }: Omit<CardProps, 'onPress'>): ReactElement {
  return (
    <View style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.md,
    backgroundColor: Colors.background,
    boxShadow: Shadows.card,
  },
  padded: { padding: CARD_PADDING, gap: Spacing.md },
  clipped: { overflow: 'hidden' },
});
