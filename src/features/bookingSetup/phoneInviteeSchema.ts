import * as z from 'zod';

import { t } from '@/i18n';

export const MAX_FIELD_LENGTH = 40;
const MIN_PHONE_DIGITS = 9;

/** Catches an incomplete number. Only the server knows which numbers are valid mobile numbers. */
export const phoneInviteeSchema = z.object({
  label: z
    .string()
    .trim()
    .min(1, { error: () => t('bookingSetup.picker.nameRequired') })
    .max(MAX_FIELD_LENGTH),
  phone: z
    .string()
    .trim()
    .max(MAX_FIELD_LENGTH, { error: () => t('errors.invalid_phone') })
    .refine((phone) => phone.replace(/\D/g, '').length >= MIN_PHONE_DIGITS, {
      error: () => t('errors.invalid_phone'),
    }),
});
