import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import {
  applyBookingChange,
  type Booking,
  quoteBookingChange,
  type SetVisibilityChange,
} from '@/api/generated';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { RadioRow } from '@/components/ListRow';
import { ErrorNotice, Hint } from '@/components/Notice';
import { hasOpenSeat } from '@/features/bookings/status';
import { LevelRangeField } from '@/features/bookingSetup/LevelRangeField';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';
import { getDefaultLevelRange, type LevelRange } from '@/utils/levels';

export const VISIBILITY_ICONS = { private: 'lock-closed', open: 'earth' } as const;

function getInitialLevelRange({ visibility, levelMin, levelMax, shares }: Booking): LevelRange {
  const organiser = shares[0]?.player;
  return visibility === 'private' && organiser
    ? getDefaultLevelRange(organiser.level)
    : { levelMin, levelMax };
}

/** This change moves no money, so its quote needs no preview. */
async function saveVisibility(bookingId: string, change: SetVisibilityChange): Promise<void> {
  const path = { id: bookingId };
  const { data: quote } = await quoteBookingChange({ path, body: { change } });
  await applyBookingChange({ path, body: { change, quoteId: quote.quoteId } });
}

export function VisibilityStep({
  booking,
  onSaved,
}: {
  booking: Booking;
  onSaved: () => void;
}): ReactElement {
  const [visibility, setVisibility] = useState(booking.visibility);
  const [levelRange, setLevelRange] = useState(() => getInitialLevelRange(booking));
  const isOpen = visibility === 'open';
  const mutation = useMutation({
    mutationFn: () =>
      saveVisibility(booking.id, { type: 'set_visibility', visibility, ...(isOpen && levelRange) }),
    onSuccess: () => {
      onSaved();
      showToast(t(`bookingChanges.visibility.${visibility}.done`));
    },
  });
  return (
    <>
      <ListCard>
        {(['private', 'open'] as const).map((option) => (
          <RadioRow
            key={option}
            icon={VISIBILITY_ICONS[option]}
            title={t(`bookingChanges.visibility.${option}.label`)}
            subtitle={t(`bookingChanges.visibility.${option}.hint`)}
            isSelected={option === visibility}
            onPress={() => setVisibility(option)}
          />
        ))}
      </ListCard>
      {isOpen && <LevelRangeField value={levelRange} onChange={setLevelRange} />}
      {isOpen && !hasOpenSeat(booking) && (
        <Hint icon="people-outline" message={t('bookingChanges.visibility.noOpenSeat')} />
      )}
      <ErrorNotice error={mutation.error} />
      <Button
        label={t('common.save')}
        requiresNetwork
        isDisabled={!isOpen && booking.visibility === 'private'}
        isLoading={mutation.isPending}
        onPress={mutation.mutate}
      />
    </>
  );
}
