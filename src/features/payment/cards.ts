import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SavedCard } from '@/api/generated';
import { listSavedCardsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { t } from '@/i18n';
import { isolateLtr } from '@/utils/text';
import { getLocalDate } from '@/utils/time';

export function useSavedCards(): UseQueryResult<SavedCard[]> {
  return useQuery({ ...listSavedCardsOptions(), select: (page) => page.items });
}

export function formatCardName(card: Pick<SavedCard, 'brand' | 'lastDigits'>): string {
  return isolateLtr(`${card.brand}\u00a0••••\u00a0${card.lastDigits}`);
}

function formatExpiryMonth(card: SavedCard): string {
  return String(card.expiryMonth).padStart(2, '0');
}

/** A card is valid through the last day of its expiry month. */
export function isCardExpired(card: SavedCard): boolean {
  return `${card.expiryYear}-${formatExpiryMonth(card)}` < getLocalDate().slice(0, 7);
}

export function formatCardExpiry(card: SavedCard): string {
  const date = isolateLtr(`${formatExpiryMonth(card)}/${String(card.expiryYear).slice(-2)}`);
  return t(isCardExpired(card) ? 'payment.cardExpired' : 'payment.cardExpires', { date });
}
