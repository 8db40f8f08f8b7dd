import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Skeleton } from '@/components/Skeleton';
import { Radius } from '@/constants/theme';

import { SEAT_SIZE } from './GameSeats';

export function GameListSkeleton(): ReactElement[] {
  return Array.from({ length: 3 }, (_, cardIndex) => (
    <Card key={cardIndex}>
      <Skeleton height={18} width="45%" />
      <Skeleton height={14} width="70%" />
      <Row justify="space-around">
        {Array.from({ length: 4 }, (_, seatIndex) => (
          <Skeleton key={seatIndex} height={SEAT_SIZE} width={SEAT_SIZE} radius={Radius.pill} />
        ))}
      </Row>
      <Row justify="space-between">
        <Skeleton height={18} width={64} />
        <Skeleton height={40} width={104} radius={Radius.sm} />
      </Row>
    </Card>
  ));
}
