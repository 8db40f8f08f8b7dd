import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Spacing } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { addDays, formatDate, getLocalDate } from '@/utils/time';

import { DateTile } from './DateTile';
import { Touchable } from './Touchable';

/** Today and the next two weeks. */
const DAY_COUNT = 15;
const TILE_MARGIN = 3;
const ITEM_WIDTH = 50 + 2 * TILE_MARGIN;
/** This many tiles stay visible before the selected one. */
const LEADING_TILE_COUNT = 3;

interface DayStripProps {
  date: string | null;
  onChange: (date: string) => void;
}

/** A row of days that scrolls to the screen's edges. Its parent has the standard side padding. */
export function DayStrip({ date, onChange }: DayStripProps): ReactElement {
  const today = getLocalDate();
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, index));
  if (date && date > today && !days.includes(date)) days.push(date);
  const list = useRef<FlatList<string>>(null);
  const firstVisibleIndex = Math.max(days.indexOf(date ?? today) - LEADING_TILE_COUNT, 0);
  const [hasContentSize, setHasContentSize] = useState(false);

  const isMotionReduced = useIsMotionReduced();
  useEffect(() => {
    // A right-to-left list cannot compute an offset before it knows its content size.
    if (!hasContentSize) return;
    list.current?.scrollToIndex({ index: firstVisibleIndex, animated: !isMotionReduced });
  }, [firstVisibleIndex, hasContentSize, isMotionReduced]);

  return (
    <FlatList
      ref={list}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={days}
      keyExtractor={(day) => day}
      initialNumToRender={days.length}
      onContentSizeChange={() => setHasContentSize(true)}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: day }) => (
        <Touchable
          role="radio"
          aria-label={formatDate(day, 'long')}
          aria-checked={day === date}
          isSelector
          onPress={() => onChange(day)}
          style={styles.item}
        >
          <DateTile date={day} variant={day === date ? 'selected' : 'outlined'} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -Spacing.lg },
  content: { paddingHorizontal: Spacing.lg - TILE_MARGIN },
  item: { width: ITEM_WIDTH, paddingHorizontal: TILE_MARGIN },
});
