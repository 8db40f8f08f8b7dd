import type { PaymentFilter, PaymentRecord, Refund } from '@/api/generated';

/** One row of the history: a payment's charge, or one of its refunds. */
export interface HistoryEntry {
  id: string;
  createdAt: string;
  payment: PaymentRecord;
  refund: Refund | null;
}

/** Returns the payment's entries, newest first. */
export function listPaymentEntries(payment: PaymentRecord, filter: PaymentFilter): HistoryEntry[] {
  const charge = { id: payment.id, createdAt: payment.createdAt, payment, refund: null };
  const refunds = payment.refunds
    .map((refund) => ({ id: refund.id, createdAt: refund.createdAt, payment, refund }))
    .reverse();
  return { all: [...refunds, charge], charges: [charge], refunds }[filter];
}

/**
 * Returns the entries of the loaded payments, newest first. The server pages by each payment's
 * newest entry, so an entry beyond that of the last payment waits until the pages before it load.
 */
export function buildTimeline(
  payments: PaymentRecord[],
  filter: PaymentFilter,
  hasNextPage: boolean,
): HistoryEntry[] {
  const entriesByPayment = payments.map((payment) => listPaymentEntries(payment, filter));
  const entries = entriesByPayment
    .flat()
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  const boundaryEntry = entriesByPayment.at(-1)?.[0];
  if (!hasNextPage || !boundaryEntry) return entries;
  return entries.slice(0, entries.indexOf(boundaryEntry) + 1);
}
