import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { blockPlayer, getProfile, listBlockedPlayers } from '@/api/generated';

import { fillField, findControl, findText, pressControl } from '../support/queries';
import { openApp, server } from '../support/realServer';

let player;

beforeEach(async () => {
  player = await server.createPlayer('Neta Bar');
});

function waitForProfile(expectedFields) {
  return waitFor(async () =>
    expect((await getProfile({ client: player.client })).data).toMatchObject(expectedFields),
  );
}

async function verifyEmailThroughSettings(email) {
  await pressControl('Email for receipts');
  await fillField('Email address', email);
  await pressControl('Send me a code');
  await findText('Enter your code');
  const { data } = await server.devApi.get('/mail', { params: { to: email } });
  await fillField('Six-digit code', data.items.at(-1).subject);
}

describe('preferences', () => {
  test('the reminder time is saved', async () => {
    await openApp('/settings', player);

    await pressControl('30 min', 'radio');

    await waitForProfile({ notifyPrefs: { gameReminderMin: 30, paymentReminders: true } });
  });

  test('a player can be left out of Matches', async () => {
    await openApp('/settings', player);

    fireEvent.press(await screen.findByRole('switch', { name: /Show me in Matches/ }));

    await waitForProfile({ isDiscoverable: false });
  });

  test('a language change reaches the server', async () => {
    await openApp('/settings', player);

    await pressControl('עברית', 'radio');

    await waitForProfile({ language: 'he' });
  });

  test('the privacy link opens the address that the server is configured with', async () => {
    const device = await openApp('/settings', player);

    await pressControl('Privacy policy');

    await waitFor(() => expect(device.openPageUrl).toBe(`${server.url}/dev/legal/privacy`));
  });
});

describe('email for receipts', () => {
  test('is added with the mailed code', async () => {
    await openApp('/settings', player);

    await verifyEmailThroughSettings('neta@example.com');

    expect(await findControl('neta@example.com')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await openApp('/settings', player);
    await verifyEmailThroughSettings('neta@example.com');
    await pressControl('neta@example.com');

    await pressControl('Remove email');

    await waitForProfile({ email: null });
  });
});

describe('moderation', () => {
  let otherPlayer;

  beforeEach(async () => {
    otherPlayer = await server.createPlayer('Roni Paz');
  });

  async function submitReport() {
    await pressControl('Spam or a scam', 'radio');
    await pressControl('Send report');
  }

  test('a player is reported from their page', async () => {
    await openApp(`/players/${otherPlayer.user.id}`, player);

    await pressControl('Report or block');
    await pressControl('Report Roni');
    await submitReport();

    expect(await findText('Report sent')).toBeOnTheScreen();
  });

  test('a player is blocked from their page', async () => {
    await openApp(`/players/${otherPlayer.user.id}`, player);

    await pressControl('Report or block');
    await pressControl('Block Roni');
    await pressControl('Block player');
    await findText('You blocked Roni');

    const { data } = await listBlockedPlayers({ client: player.client });
    expect(data.items).toMatchObject([{ player: { id: otherPlayer.user.id } }]);
  });

  test('a player is unblocked in Settings', async () => {
    await blockPlayer({ client: player.client, path: { userId: otherPlayer.user.id } });
    await openApp('/settings', player);

    await pressControl('Blocked players');
    await pressControl('Unblock Roni Paz');

    expect(await findText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressControl('Delete my account');
    await pressControl('Delete for good');
    await findText('Your account was deleted');
  }

  test('returns to sign-in', async () => {
    await openApp('/settings', player);

    await pressControl('Delete account');
    await confirmDeletion();

    expect(await findControl('Send me a code')).toBeOnTheScreen();
  });

  test('refunds the amount that it showed', async () => {
    const booking = await player.createBooking(await player.findFreeSlot());
    const payment = await player.payShare(booking.id);
    await openApp('/settings/delete-account', player);
    await findText('You get ₪62.50 back.');

    await confirmDeletion();
    await server.setTime('2027-01-09T09:00:00Z');

    expect(await server.listLedgerEntries()).toContainEqual({
      paymentId: payment.id,
      chargedAgorot: 6250,
      refundedAgorot: 6250,
    });
  });
});
