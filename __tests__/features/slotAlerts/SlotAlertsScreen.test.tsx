import { buildSlotAlert, buildSlotAlertPage } from '../../../dev/fakeServer/fixtures/clubs';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findText, pressControl, queryText } from '../../support/queries';

const DELETE_ROUTE = `DELETE /slot-alerts/${buildSlotAlert().id}`;

let server;

beforeEach(async () => {
  server = createFakeServer();
  server.setResponse('GET /slot-alerts', buildSlotAlertPage([buildSlotAlert()]));
  await renderScreen(server, '/alerts');
});

test('an alert shows its times, duration and court', async () => {
  expect(await findText('19:00–20:00 · 90 min · Any court')).toBeOnTheScreen();
});

test('the list states the limit', async () => {
  expect(await findText('1 of 10 alerts in use')).toBeOnTheScreen();
});

test('an alert stays listed when its deletion fails', async () => {
  server.setError(DELETE_ROUTE, 503, 'service_unavailable');

  await pressControl('Delete the alert');

  await findText('This service is unavailable right now');
  expect(queryText('Yarkon Padel')).toBeOnTheScreen();
});

test('deleting an alert that has already ended removes it', async () => {
  server.setError(DELETE_ROUTE, 404, 'not_found');

  await pressControl('Delete the alert');

  expect(await findText('No alerts')).toBeOnTheScreen();
});
