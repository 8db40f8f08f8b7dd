import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CARD_PADDING, Spacing } from '@/constants/theme';

import { Row } from './Layout';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** One line of a breakdown inside a `ListCard`. */
export function ValueRow({ label, value, isTotal = false }: ValueRowProps): ReactElement {
  const variant = isTotal ? 'label' : 'detail';
  return (
    <Row accessible justify="space-between" gap="lg" style={styles.row}>
      <Text variant={variant} color={isTotal ? 'text' : 'textMuted'}>
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: Spacing.md },
});
