import { act, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  buildGridSlot,
  buildSlotAlert,
  buildSlotAlertPage,
  SECOND_COURT,
  YARKON,
} from '../../../dev/fakeServer/fixtures/clubs';
import { buildPage, COURT } from '../../../dev/fakeServer/fixtures/core';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText, pressControl } from '../../support/queries';

const CLUB_PATH = `/clubs/${YARKON.id}`;
const SLOTS_ROUTE = `GET ${CLUB_PATH}/slots`;
const FREE_SLOT = buildGridSlot(SECOND_COURT, '19:00');
const SLOTS = [
  buildGridSlot(COURT, '18:00', { state: 'booked' }),
  buildGridSlot(SECOND_COURT, '18:00', { state: 'booked' }),
  buildGridSlot(COURT, '19:00', { state: 'held' }),
  FREE_SLOT,
  buildGridSlot(COURT, '19:30', { state: 'held' }),
  buildGridSlot(SECOND_COURT, '19:30'),
];

let server;

beforeEach(() => {
  server = createFakeServer();
  server.setResponse(`GET ${CLUB_PATH}`, YARKON);
  server.setResponse(SLOTS_ROUTE, buildPage(SLOTS));
  server.setResponse('GET /slot-alerts', buildSlotAlertPage([]));
  server.setResponse('POST /slot-alerts', buildSlotAlert());
});

async function openGrid() {
  const device = await renderScreen(server, `${CLUB_PATH}?date=2027-01-12`);
  await findControl('Court 2, 19:00, ₪250.00');
  await findText('Live');
  return device;
}

function emitSlotEvent(slots) {
  server.emitEvent(`/live${CLUB_PATH}`, { type: 'slot.updated', clubId: YARKON.id, slots });
}

async function holdFreeSlot() {
  emitSlotEvent([{ id: FREE_SLOT.id, state: 'held' }]);
  await findControl('Court 2, 19:00, On hold');
}

/** A view gets a new props object whenever its cell renders. */
function listCellProps() {
  return screen.getAllByRole('button', { name: /^Court \d/ }).map((cell) => cell.props);
}

/** Returns the offsets that the grid scrolls to when its content is laid out. */
function layOutGrid() {
  const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  scrollView.instance.scrollTo.mockClear();
  act(() => scrollView.props.onContentSizeChange());
  return scrollView.instance.scrollTo.mock.calls.map(([{ y }]) => y);
}

test('a slot event re-renders only the cell that it changes', async () => {
  await openGrid();
  const previousProps = listCellProps();

  await holdFreeSlot();

  const changedProps = listCellProps().filter((props) => !previousProps.includes(props));
  expect(changedProps.map((props) => props.accessibilityLabel)).toEqual([
    'Court 2, 19:00, On hold, Alert me',
  ]);
});

test('a slot event needs no request', async () => {
  await openGrid();
  const requestCount = server.listRequests(SLOTS_ROUTE).length;

  await holdFreeSlot();

  expect(server.listRequests(SLOTS_ROUTE)).toHaveLength(requestCount);
});

test('the grid opens just above the next free time', async () => {
  await openGrid();

  expect(layOutGrid()).toEqual([36]);
});

test('a slot event never scrolls the grid', async () => {
  await openGrid();
  layOutGrid();

  await holdFreeSlot();

  expect(layOutGrid()).toEqual([]);
});

test('an event without slots refetches the grid', async () => {
  await openGrid();
  server.setResponse(SLOTS_ROUTE, buildPage([{ ...FREE_SLOT, priceAgorot: 30_000 }]));

  emitSlotEvent(null);

  expect(await findControl('Court 2, 19:00, ₪300.00')).toBeOnTheScreen();
});

test('an event that overtakes an older response is not lost', async () => {
  let sendResponse;
  server.setResponse(SLOTS_ROUTE, () => new Promise((resolve) => (sendResponse = resolve)));
  await renderScreen(server, `${CLUB_PATH}?date=2027-01-12`);
  await waitFor(() => expect(sendResponse).toBeDefined());
  server.setResponse(SLOTS_ROUTE, buildPage([{ ...FREE_SLOT, state: 'held' }]));

  emitSlotEvent([{ id: FREE_SLOT.id, state: 'held' }]);
  sendResponse(buildPage([FREE_SLOT]));

  expect(await findControl('Court 2, 19:00, On hold')).toBeOnTheScreen();
});

test('slots stay visible but disabled while offline', async () => {
  const device = await openGrid();

  act(() => device.setOnline(false));

  expect(await findControl('Court 2, 19:00, ₪250.00')).toBeDisabled();
});

test('a duration without slots offers one that has some', async () => {
  await openGrid();

  await pressControl('120 min', 'radio');

  expect(await findControl('Show 90 min')).toBeOnTheScreen();
});

test('a closed day leads to the next day', async () => {
  server.setResponse(SLOTS_ROUTE, buildPage([]));
  await renderScreen(server, CLUB_PATH);

  await pressControl('See the next day');

  expect(await findControl('Sunday, 10 January', 'radio', { checked: true })).toBeOnTheScreen();
});

test('a link with invalid parameters opens today', async () => {
  await renderScreen(server, `${CLUB_PATH}?date=soon&durationMin=45&section=shop`);

  expect(await findControl('Saturday, 9 January', 'radio')).toBeChecked();
});

test('About shows the address', async () => {
  await openGrid();

  await pressControl('About');

  expect(await findText('1 Park Road')).toBeOnTheScreen();
});

test('sharing sends a link to the club', async () => {
  const device = await openGrid();

  await pressControl('Share');

  expect(device.sharedTexts).toEqual([expect.stringContaining(`/open${CLUB_PATH}`)]);
});

test('a failure of the share sheet is reported', async () => {
  const device = await openGrid();
  device.canShare = false;

  await pressControl('Share');

  expect(await findText('We couldn’t open sharing on this phone.')).toBeOnTheScreen();
});

describe('an alert on a taken cell', () => {
  async function submitAlert(cellName) {
    await openGrid();
    await pressControl(cellName);
    await pressControl('Set alert');
    await waitFor(() => expect(server.listRequests('POST /slot-alerts')).toHaveLength(1));
    return server.listRequests('POST /slot-alerts')[0].body;
  }

  test('covers the start times of the cell', async () => {
    expect(await submitAlert('Court 1, 19:00')).toMatchObject({ fromMin: 1140, toMin: 1200 });
  });

  test('is for its own court while another court is free', async () => {
    expect((await submitAlert('Court 1, 19:00')).courtId).toBe(COURT.courtId);
  });

  test('is for any court when all are taken', async () => {
    expect((await submitAlert('Court 1, 18:00')).courtId).toBeUndefined();
  });

  test('states the limit when the server refuses it', async () => {
    server.setError('POST /slot-alerts', 409, 'too_many_slot_alerts');

    await submitAlert('Court 1, 19:00');

    expect(await findText('You can have up to 10 alerts')).toBeOnTheScreen();
  });

  test('is shown on the cell', async () => {
    server.setResponse('GET /slot-alerts', buildSlotAlertPage([buildSlotAlert()]));

    await openGrid();

    expect(await findControl('Court 1, 19:00, On hold, Alert on')).toBeOnTheScreen();
  });
});
