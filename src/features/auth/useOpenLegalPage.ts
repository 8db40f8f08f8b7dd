import { getLegalLinks, type LegalLinks } from '@/api/generated';
import { useServices } from '@/services/context';
import { showErrorToast } from '@/stores/toast';

/** Returns a function that opens a page whose address is in the server's configuration. */
export function useOpenLegalPage(): (link: keyof LegalLinks) => Promise<void> {
  const { browser } = useServices();
  return async (link) => {
    try {
      const { data } = await getLegalLinks();
      await browser.openPage(data[link]);
    } catch (error) {
      showErrorToast(error);
    }
  };
}
