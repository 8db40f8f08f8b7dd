import { t } from '@/i18n';
import { useServices } from '@/services/context';
import { showToast } from '@/stores/toast';

/** Returns a function that opens the share sheet, and shows a toast if that fails. */
export function useShareText(): (message: string) => void {
  const { shareSheet } = useServices();
  return (message) => {
    shareSheet.shareText(message).catch(() => showToast(t('common.shareFailed'), 'error'));
  };
}
