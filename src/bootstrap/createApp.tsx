import '@/i18n/pluralRules';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { type ComponentProps, type ComponentType, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createPersistOptions } from '@/api/cachePersistence';
import { configureApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { FONT_ASSETS } from '@/constants/fonts';
import { restoreLanguage } from '@/i18n/language';
import { type AppServices, ServicesContext } from '@/services/context';
import { resetAccountStores } from '@/stores/createAccountStore';
import { restoreSession, useSessionStore } from '@/stores/session';

type RouterProps = ComponentProps<typeof ExpoRoot>;

export function createApp(
  services: AppServices,
  routeContext: RouterProps['context'],
): ComponentType<Pick<RouterProps, 'location'>> {
  configureApiClient(services.server);
  const queryClient = createQueryClient(services.network);
  const persistOptions = createPersistOptions(services.cacheStorage);

  function clearAccountData(): void {
    queryClient.clear();
    void persistOptions.persister.removeClient();
    resetAccountStores();
  }

  async function restoreState(): Promise<void> {
    await Promise.all([restoreSession(services.secureStorage), restoreLanguage(services)]);
    if (!useSessionStore.getState().session) {
      // The app may have been killed between a sign-out and the removal of its cache.
      await persistOptions.persister.removeClient();
    }
  }

  return function App({ location }) {
    const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
    const [isRestored, setIsRestored] = useState(false);

    useEffect(() => {
      restoreState()
        .catch((error) => console.warn('Restoring the stored state failed', error))
        .finally(() => setIsRestored(true));
    }, []);

    useEffect(() => {
      if (!isRestored) return;
      return useSessionStore.subscribe(({ session }, previous) => {
        if (previous.session && !session) clearAccountData();
        // A late response for the previous account can have written to the cache since sign-out.
        if (!previous.session && session) queryClient.removeQueries();
      });
    }, [isRestored]);

    if (!isRestored || !(hasLoadedFonts || fontError)) return null;
    return (
      <ServicesContext value={services}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <GestureHandlerRootView>
            <ExpoRoot context={routeContext} location={location} />
          </GestureHandlerRootView>
        </PersistQueryClientProvider>
      </ServicesContext>
    );
  };
}
