import { zErrorCode } from '@/api/generated/zod.gen';
import { en } from '@/i18n/en';
import { he } from '@/i18n/he';

/** Returns entries such as "home.startsIn {{duration}}". Hebrew spells out a count of 1 or 2. */
function listPlaceholders(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    if (/_(one|two)$/.test(key)) return [];
    return [...value.matchAll(/{{\w+}}/g)].map(([placeholder]) => `${prefix}${key} ${placeholder}`);
  });
}

test('every error code of the API has a message', () => {
  expect(Object.keys(en.errors).sort()).toEqual([...zErrorCode.options].sort());
});

test('each Hebrew text has the placeholders of its English text', () => {
  expect(listPlaceholders(he).sort()).toEqual(listPlaceholders(en).sort());
});
