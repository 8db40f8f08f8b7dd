import { type Browser, expect } from '@playwright/test';

import { test } from '../playwright/fixtures';
import { payWithNewCard } from '../playwright/payment';
import { PreviewPage } from '../playwright/PreviewPage';
import { signUp } from '../playwright/signIn';
import { SAMPLE_PHONES, type TestServer } from '../testServer/TestServer';

const FRIEND_NAMES = ['Guy Amir', 'Hila Dor', 'Roni Paz'];
const FREE_SLOT_LABEL = /^Court 2, 19:00.*₪250\.00/;
/** The grid merges the start times that overlap a booking into one cell, named for the first. */
const TAKEN_CELL_LABEL = /^Court 2, 18:00/;

/** A window has its own storage, as another phone does. */
async function openWindow(browser: Browser, server: TestServer): Promise<PreviewPage> {
  return new PreviewPage(await browser.newPage(), server);
}

async function openGrid(preview: PreviewPage): Promise<void> {
  await preview.getText(/^Clubs$/).click();
  await preview.getControl(/Yarkon Padel.*Tel Aviv/).click();
  await preview.getControl('Wednesday, 13 January', 'radio').click();
  await expect(preview.getText(/^Live$/)).toBeVisible();
}

async function copyInvitationPath(preview: PreviewPage): Promise<string> {
  await preview.getControl('Share the game').click();
  await expect(preview.getText('Copied')).toBeVisible();
  const message = await preview.page.evaluate(() => navigator.clipboard.readText());
  return String(message.match(/\/invite\/\w+/));
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('four new players take a ₪250 slot from the grid to confirmed, each charged ₪62.50', async ({
  browser,
  preview: organiser,
  server,
}) => {
  const samplePaymentIds = (await server.listLedgerEntries()).map(({ paymentId }) => paymentId);
  const observer = await openWindow(browser, server);
  const observedCell = observer.getControl(TAKEN_CELL_LABEL);

  await test.step('another player watches the free slot', async () => {
    await observer.openApp('/', await server.signIn(SAMPLE_PHONES.eli));
    await openGrid(observer);
    await expect(observer.getControl(FREE_SLOT_LABEL)).toBeVisible();
  });

  await test.step('the organiser signs up, books and pays their share', async () => {
    await organiser.openApp('/');
    await signUp(organiser, server, server.generatePhone(), 'Neta Bar');
    await expect(organiser.getText('Book your first court')).toBeVisible();
    await openGrid(organiser);
    await organiser.getControl(FREE_SLOT_LABEL).click();
    await organiser.getControl(/Confirm and pay my share.*₪62\.50/).click();
    await expect(observedCell).toContainText('On hold');
    await payWithNewCard(organiser);
  });

  const invitationPath = await copyInvitationPath(organiser);
  for (const name of FRIEND_NAMES) {
    await test.step(`${name} opens the link, signs up and pays`, async () => {
      const friend = await openWindow(browser, server);
      await friend.openApp(invitationPath);
      await signUp(friend, server, server.generatePhone(), name);
      await friend.getControl(/Accept & pay.*₪62\.50/).click();
      await payWithNewCard(friend);
      await friend.page.close();
    });
  }

  await expect(organiser.getText('The court is yours')).toBeVisible();
  await expect(observedCell).toContainText('Booked');
  const entries = await server.listLedgerEntries();
  expect(entries.filter(({ paymentId }) => !samplePaymentIds.includes(paymentId))).toMatchObject(
    Array(4).fill({ chargedAgorot: 6250, refundedAgorot: 0 }),
  );
  await observer.page.close();
});
