import type { Activity } from '@/api/generated';
import { useShareUrl } from '@/hooks/useShareUrl';
import { getLocalized, t } from '@/i18n';
import { useServices } from '@/services/context';
import { formatDate, formatTime } from '@/utils/time';

export function useShareActivity(activity: Activity): () => Promise<void> {
  const { shareSheet } = useServices();
  const url = useShareUrl('activities', activity.id);
  return () =>
    shareSheet.shareText(
      t('activities.shareMessage', {
        title: getLocalized(activity, 'title'),
        club: getLocalized(activity.club, 'name'),
        date: formatDate(activity.start),
        time: formatTime(activity.start),
        url,
      }),
    );
}
