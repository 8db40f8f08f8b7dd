import type { Page } from '@playwright/test';

import { t } from '@/i18n';

import type { PreviewPage } from './PreviewPage';

const CARD_NUMBERS = { approved: '4580458045804580', declined: '4580000000000002' };

export async function clickPay(preview: PreviewPage): Promise<void> {
  await preview.getControl(new RegExp(`^${t('payment.pay', { amount: '.₪' })}`)).click();
}

/** Returns the window of the hosted card form. */
export async function openCardForm(preview: PreviewPage): Promise<Page> {
  await preview.getControl(t('payment.newCard'), 'radio').click();
  const popup = preview.page.waitForEvent('popup');
  await clickPay(preview);
  return popup;
}

export async function submitCardForm(form: Page, card: keyof typeof CARD_NUMBERS): Promise<void> {
  await form.locator('#number').fill(CARD_NUMBERS[card]);
  await form.locator('#expiry').fill('08/29');
  await form.locator('#cvv').fill('123');
  await form.locator('button[name=pay]').click();
}

/** Pays on the Payment screen through the hosted form, and continues past the success state. */
export async function payWithNewCard(preview: PreviewPage): Promise<void> {
  await submitCardForm(await openCardForm(preview), 'approved');
  await preview.getText(t('payment.successTitle')).waitFor();
  await preview.getControl(t('common.continue')).click();
}
