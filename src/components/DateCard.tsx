import type { ReactElement } from 'react';

import { ListCard } from './Card';
import { DateTile } from './DateTile';
import { ListRow, type ListRowProps } from './ListRow';

/** A card with one row, which starts with a date tile. */
export function DateCard({ date, ...props }: ListRowProps & { date: string }): ReactElement {
  return (
    <ListCard>
      <ListRow leading={<DateTile date={date} />} {...props} />
    </ListCard>
  );
}
