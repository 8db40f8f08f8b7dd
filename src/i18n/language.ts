import { useSyncExternalStore } from 'react';

import type { Language } from '@/api/generated';
import { zLanguage } from '@/api/generated/zod.gen';
import type { AppServices } from '@/services/context';
import type { Unsubscribe } from '@/services/interfaces';

import { getLanguage, i18n, isRtl } from '.';

const LANGUAGE_STORAGE_KEY = 'reva.language';

async function applyLanguage(services: AppServices, language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await services.localization.applyDirection(isRtl());
}

/** Stores the language. On a phone the direction change then reloads the app. */
export async function changeLanguage(services: AppServices, language: Language): Promise<void> {
  await services.cacheStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  await applyLanguage(services, language);
}

export async function restoreLanguage(services: AppServices): Promise<void> {
  const stored = zLanguage.safeParse(await services.cacheStorage.getItem(LANGUAGE_STORAGE_KEY));
  await applyLanguage(services, stored.data ?? services.localization.getDeviceLanguage());
}

function subscribeToLanguage(listener: () => void): Unsubscribe {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
