import type { ReactElement, ReactNode } from 'react';

import { formatDate, formatDay, getLocalDate, getYear } from '@/utils/time';

import { ListCard } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

interface Day<Item> {
  /** The calendar date, which a list also uses as the item's key. */
  key: string;
  items: Item[];
}

/** Groups items, which are already in order, by their calendar date in Israel. */
export function groupByDay<Item extends { createdAt: string }>(items: Item[]): Day<Item>[] {
  const groups: Day<Item>[] = [];
  for (const item of items) {
    const date = getLocalDate(item.createdAt);
    const lastGroup = groups.at(-1);
    if (lastGroup?.key === date) lastGroup.items.push(item);
    else groups.push({ key: date, items: [item] });
  }
  return groups;
}

/** One day's rows in a card, below the name of the day. */
export function DayGroup({ date, children }: { date: string; children: ReactNode }): ReactElement {
  const year = getYear(date);
  const isCurrentYear = year === getYear();
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="textMuted">
        {isCurrentYear ? formatDay(date, 'long') : `${formatDate(date, 'long')} ${year}`}
      </Text>
      <ListCard>{children}</ListCard>
    </Column>
  );
}
