import type { Activity } from '@/api/generated';
import { useShareText } from '@/hooks/useShareText';
import { useShareUrl } from '@/hooks/useShareUrl';
import { getLocalized, t } from '@/i18n';
import { formatDate, formatTime } from '@/utils/time';

export function useShareActivity(activity: Activity): () => void {
  const shareText = useShareText();
  const url = useShareUrl('activities', activity.id);
  return () =>
    shareText(
      t('activities.shareMessage', {
        title: getLocalized(activity, 'title'),
        club: getLocalized(activity.club, 'name'),
        date: formatDate(activity.start),
        time: formatTime(activity.start),
        url,
      }),
    );
}
