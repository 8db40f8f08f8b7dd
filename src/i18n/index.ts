import { createInstance } from 'i18next';

import type { Language } from '@/api/generated';

import { en } from './en';
import { he } from './he';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, he: { translation: he } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Call it while rendering, never at module level: a language change remounts the screens. */
export const { t } = i18n;

export function getLanguage(): Language {
  return i18n.language === 'he' ? 'he' : 'en';
}

export function isRtl(): boolean {
  return getLanguage() === 'he';
}

/** Picks a server field or its Hebrew twin, as in `getLocalized(club, 'city')`. */
export function getLocalized<Field extends string>(
  record: Record<NoInfer<Field> | `${NoInfer<Field>}He`, string>,
  field: Field,
): string {
  return getLanguage() === 'he' ? record[`${field}He`] : record[field];
}
