import { waitFor } from '@testing-library/react-native';

import { getChatSummary, listMessages, sendMessage } from '@/api/generated';

import { fillField, findControl, findText, pressControl, queryText } from '../support/queries';
import { openApp, server } from '../support/realServer';

let organiser;
let friend;
let booking;
let path;

beforeEach(async () => {
  organiser = await server.createPlayer('Neta Bar');
  friend = await server.createPlayer('Gil Amar');
  booking = await organiser.createBooking(await organiser.findFreeSlot({ date: '2027-01-16' }), [
    friend,
  ]);
  path = { id: booking.id };
  await sendAsOrganiser('Who brings the balls?');
});

function sendAsOrganiser(text) {
  return sendMessage({ client: organiser.client, path, body: { text } });
}

async function openChatAsFriend() {
  await openApp(`/bookings/${booking.id}/chat`, friend);
  await findText('Who brings the balls?');
}

test('a sent message reaches the other players', async () => {
  await openChatAsFriend();

  await fillField('Message', 'I will');
  await pressControl('Send');

  await waitFor(async () => {
    const { data } = await listMessages({ client: organiser.client, path });
    expect(data.items[0].text).toBe('I will');
  });
});

test('a new message appears live', async () => {
  await openChatAsFriend();

  await sendAsOrganiser('See you there');

  expect(await findText('See you there')).toBeOnTheScreen();
});

test("the booking's unread count updates live", async () => {
  await openApp(`/bookings/${booking.id}`, friend);
  await findControl('Chat, 1 unread message');

  await sendAsOrganiser('Anyone?');

  expect(await findControl('Chat, 2 unread messages')).toBeOnTheScreen();
});

test('opening the chat clears the unread count', async () => {
  await openChatAsFriend();

  await waitFor(async () => {
    const { data } = await getChatSummary({ client: friend.client, path });
    expect(data.unreadCount).toBe(0);
  });
});

test("blocking a message's author hides their messages", async () => {
  await openChatAsFriend();

  await pressControl('Report or block Neta');
  await pressControl('Block Neta');
  await pressControl('Block player');

  expect(await findText('No messages yet')).toBeOnTheScreen();
});

test('a message can be reported', async () => {
  await openChatAsFriend();

  await pressControl('Report or block Neta');
  await pressControl('Report this message');
  await pressControl('Spam or a scam', 'radio');
  await pressControl('Send report');

  expect(await findText('Report sent')).toBeOnTheScreen();
});

test('a removed player loses the open chat', async () => {
  await openChatAsFriend();

  await organiser.applyChange(booking.id, { type: 'remove_player', shareId: booking.shares[1].id });

  await findText('You’re not in this game any more');
  expect(queryText('Who brings the balls?')).not.toBeOnTheScreen();
});
