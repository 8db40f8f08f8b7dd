import { zErrorCode } from '@/api/generated/zod.gen';
import { en } from '@/i18n/en';

test('every error code of the API has a message', () => {
  expect(Object.keys(en.errors).sort()).toEqual([...zErrorCode.options].sort());
});
