import { getErrorMessage } from '@/api/errors';
import { getLegalLinks, type LegalLinks } from '@/api/generated';
import { useServices } from '@/services/context';
import { showToast } from '@/stores/toast';

/** Returns a function that opens a page whose address is in the server's configuration. */
export function useOpenLegalPage(): (link: keyof LegalLinks) => Promise<void> {
  const { browser } = useServices();
  return async (link) => {
    try {
      const { data } = await getLegalLinks();
      await browser.openPage(data[link]);
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  };
}
