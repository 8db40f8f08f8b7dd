import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { getLocalized, t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { joinDetails } from '@/utils/text';
import { DAY_MS, formatDayTime, getEndTime } from '@/utils/time';

import { isScoreMissing, useBookingResult } from './useBookingResult';

const REMINDER_PERIOD_MS = 7 * DAY_MS;
/** Each game costs one request. */
const MAX_CHECKED_GAMES = 2;

function ScoreReminder({ booking }: { booking: Booking }): ReactElement | null {
  const { data: result } = useBookingResult(booking);
  if (result === undefined || !isScoreMissing(result)) return null;
  return (
    <ListCard>
      <ListRow
        icon="trophy"
        title={t(result ? 'results.enterAgain' : 'results.entryTitle')}
        subtitle={joinDetails(
          formatDayTime(booking.slot.start),
          getLocalized(booking.club, 'name'),
        )}
        onPress={() => router.push(`/bookings/${booking.id}/score`)}
      />
    </ListCard>
  );
}

interface ScoreRemindersProps {
  /** The latest first. */
  playedGames: Booking[];
  now: number;
}

/** The recent games that the user organised and that still need a score. */
export function ScoreReminders({ playedGames, now }: ScoreRemindersProps): ReactElement[] {
  const userId = useUserId();
  return playedGames
    .filter(
      ({ organiserId, slot, shares }) =>
        organiserId === userId &&
        now - getEndTime(slot) < REMINDER_PERIOD_MS &&
        shares.some(({ player }) => player && player.id !== userId),
    )
    .slice(0, MAX_CHECKED_GAMES)
    .map((booking) => <ScoreReminder key={booking.id} booking={booking} />);
}
