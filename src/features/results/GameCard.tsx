import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { DateTile } from '@/components/DateTile';
import { ListRow, type ListRowProps } from '@/components/ListRow';

export function GameCard({ start, ...props }: ListRowProps & { start: string }): ReactElement {
  return (
    <ListCard>
      <ListRow leading={<DateTile date={start} />} {...props} />
    </ListCard>
  );
}
