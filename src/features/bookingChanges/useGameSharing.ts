import type { Booking } from '@/api/generated';
import { useShareText } from '@/hooks/useShareText';
import { getLocalized, t } from '@/i18n';
import { formatDate, formatTime } from '@/utils/time';

/** Returns a function that shares the game's club and time, as an invitation if it has a link. */
export function useGameSharing({ club, court, slot }: Booking): (url: string | null) => void {
  const shareText = useShareText();
  return (url) => {
    const summary = t('bookingChanges.sharing.summary', {
      club: getLocalized(club, 'name'),
      court: getLocalized(court, 'name'),
      date: formatDate(slot.start),
      time: formatTime(slot.start),
    });
    shareText(url ? t('bookingChanges.sharing.invitation', { summary, url }) : summary);
  };
}
