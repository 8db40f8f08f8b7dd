import type { ReactElement } from 'react';

import type { ClubSummary, RebookingOffer, Slot } from '@/api/generated';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { getLocalized, t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { formatDeadline, formatTimeRange } from '@/utils/time';

interface AlternativeTimesSheetProps {
  club: ClubSummary;
  offer: RebookingOffer;
  onSelectSlot: (slot: Slot) => void;
  onOpenClub: () => void;
  onClose: () => void;
}

export function AlternativeTimesSheet({
  club,
  offer: { start, alternatives },
  onSelectSlot,
  onOpenClub,
  onClose,
}: AlternativeTimesSheetProps): ReactElement {
  const hasAlternatives = alternatives.length > 0;
  return (
    <Sheet
      title={t('rebooking.timeTaken')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('rebooking.allTimes')} onPress={onOpenClub} />}
    >
      <Text variant="detail" color="textSecondary">
        {t(hasAlternatives ? 'rebooking.nearestTimes' : 'rebooking.noNearbyTimes', {
          club: getLocalized(club, 'name'),
          time: formatDeadline(start),
        })}
      </Text>
      {hasAlternatives && (
        <ListCard>
          {alternatives.map((slot) => (
            <ListRow
              key={slot.id}
              leading={<DateTile date={slot.start} />}
              title={formatTimeRange(slot)}
              subtitle={t('rebooking.courtPrice', { price: formatMoney(slot.priceAgorot) })}
              onPress={() => onSelectSlot(slot)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
