import type { Booking, ChangeQuote } from '@/api/generated';
import { getOccupantName, getSeatTitle } from '@/features/bookings/shares';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { formatFirstName, joinNames } from '@/utils/text';
import { formatDeadline } from '@/utils/time';

import { type ChangeDraft, type ChangeStep, listPicks } from './steps';

function getDraftTitle(draft: ChangeDraft, userId: string): string {
  if (draft.type === 'remove' && draft.share.seatState === 'open') {
    return t('bookingChanges.removeSeatTitle');
  }
  return t(`bookingChanges.${draft.type}.title`, {
    name: 'share' in draft ? getSeatTitle(draft.share, userId) : '',
    invitees: joinNames(listPicks(draft).map(({ name }) => formatFirstName({ displayName: name }))),
  });
}

export function getStepTitle(step: ChangeStep, userId: string): string {
  switch (step.type) {
    case 'preview':
      return getDraftTitle(step.draft, userId);
    case 'seat':
      return getOccupantName(step.share, userId);
    case 'pickReplacement':
      return t('bookingChanges.pickReplacement.title', { name: getSeatTitle(step.share, userId) });
    default:
      return t(`bookingChanges.${step.type}.title`);
  }
}

/** Says how the price is split after the change, or how much of it a cancellation refunds. */
export function describeSplit(booking: Booking, quote: ChangeQuote): string {
  if (quote.state !== 'cancelled') {
    const key = quote.playerCount === booking.playerCount ? 'sameSplit' : 'newSplit';
    const price = formatMoney(booking.slot.priceAgorot);
    return t(`bookingChanges.quote.${key}`, { price, count: quote.playerCount });
  }
  if (quote.lines.every((line) => line.paidAgorot === 0)) {
    return t('bookingChanges.quote.nothingPaid');
  }
  if (quote.refundPercent === 100) return t('bookingChanges.quote.fullRefund');
  if (quote.refundPercent === 0) return t('bookingChanges.quote.zeroRefund');
  return t('bookingChanges.quote.partialRefund', { percent: quote.refundPercent });
}

export function describeResultingState({ state, holdUntil }: ChangeQuote): string {
  if (holdUntil) return t('bookingChanges.quote.pending', { deadline: formatDeadline(holdUntil) });
  return t(`bookingChanges.quote.${state === 'cancelled' ? 'cancelled' : 'confirmed'}`);
}
