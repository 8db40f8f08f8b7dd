import { isolateLtr } from '@/utils/text';

const ISRAELI_MOBILE_DIGITS = /^(?:972)?0?(5\d)(\d{3})(\d{4})$/;

/** Returns "052-234-5678" for an Israeli mobile number, and any other number unchanged. */
export function formatPhone(phone: string): string {
  const match = ISRAELI_MOBILE_DIGITS.exec(phone.replace(/\D/g, ''));
  return isolateLtr(match ? `0${match.slice(1).join('-')}` : phone);
}
