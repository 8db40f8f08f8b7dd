import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { Card } from '@/components/Card';
import { DateTile } from '@/components/DateTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { getLocalized } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatTimeRange } from '@/utils/time';

interface SlotSummaryCardProps {
  /** A booking or a slot quote. */
  terms: Pick<Booking, 'slot' | 'club' | 'court'>;
  isPriceHidden?: boolean;
}

export function SlotSummaryCard({
  terms: { slot, club, court },
  isPriceHidden,
}: SlotSummaryCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <DateTile date={slot.start} />
        <Row isFlexible isWrapping gap="xs" justify="space-between">
          <Column style={{ flexShrink: 1 }}>
            <Text variant="subheading">
              {joinDetails(formatTimeRange(slot), getLocalized(court, 'name'))}
            </Text>
            <Text variant="detail" color="textMuted">
              {`${getLocalized(club, 'name')}, ${getLocalized(club, 'city')}`}
            </Text>
          </Column>
          {!isPriceHidden && <Text variant="subheading">{formatMoney(slot.priceAgorot)}</Text>}
        </Row>
      </Row>
    </Card>
  );
}
