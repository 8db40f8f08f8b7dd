import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Spacing } from '@/constants/theme';

import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

export function StatTile({
  label,
  value,
}: {
  label: string;
  value: string | number;
}): ReactElement {
  return (
    <Card style={styles.tile}>
      <Column accessible aria-label={`${label}: ${value}`}>
        <Text variant="title" isCentered isCompact>
          {value}
        </Text>
        <Text variant="caption" color="textMuted" isCentered isCompact>
          {label}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: Spacing.xs, paddingVertical: Spacing.sm },
});
