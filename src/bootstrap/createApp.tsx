// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/he.js';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { type ComponentProps, type ComponentType, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { configureApiClient } from '@/api/client';
import { createPersistOptions, createQueryClient } from '@/api/queryClient';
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

  return function App({ location }) {
    const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
    const [isRestored, setIsRestored] = useState(false);

    useEffect(() => {
      async function restoreState(): Promise<void> {
        await Promise.all([restoreSession(services.secureStorage), restoreLanguage(services)]);
        if (!useSessionStore.getState().session) {
          // The app may have been killed between a sign-out and the removal of its cache.
          await persistOptions.persister.removeClient();
        }
        setIsRestored(true);
      }
      void restoreState();
      return useSessionStore.subscribe(({ session }, previous) => {
        if (previous.session && !session) clearAccountData();
      });
    }, []);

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
