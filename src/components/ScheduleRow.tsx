import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CARD_PADDING, Spacing } from '@/constants/theme';

import { DateTile } from './DateTile';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 140;

interface ScheduleRowProps {
  start: string;
  title: string;
  subtitle: string;
  /** Moves below the texts where the row is narrow. */
  pill: ReactNode;
  onPress: () => void;
}

export function ScheduleRow({
  start,
  title,
  subtitle,
  pill,
  onPress,
}: ScheduleRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <DateTile date={start} />
      <Row isFlexible isWrapping gap="xs">
        <Column style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
        {pill}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
