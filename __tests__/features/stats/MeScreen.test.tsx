import { fireEvent, screen } from '@testing-library/react-native';

import { buildStats } from '../../../dev/fakeServer/fixtures/results';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText } from '../../support/queries';

const CHART_WIDTH = 300;

let server;

beforeEach(() => {
  server = createFakeServer();
  server.setResponse('GET /stats', buildStats());
});

async function renderChart() {
  await renderScreen(server, '/me');
  const chart = await findControl('Level trend', 'slider');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  return chart;
}

test('rounds the win rate to a whole percent', async () => {
  await renderScreen(server, '/me');

  expect(await screen.findByLabelText('Win rate: 61%')).toBeOnTheScreen();
});

test('summarises the level trend', async () => {
  await renderScreen(server, '/me');

  expect(await findText('+0.6 in 3 months')).toBeOnTheScreen();
});

test('shows the value of the point nearest to a touch', async () => {
  const chart = await renderChart();

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: CHART_WIDTH / 2 } });

  expect(await findText('3.2 · 23 Nov 2026')).toBeOnTheScreen();
});

test('lets a screen reader step through the chart', async () => {
  const chart = await renderChart();

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: '3.2 · 23 Nov 2026' });
});

test('suggests a game to a player without results', async () => {
  server.setResponse('GET /stats', buildStats({ gamesPlayed: 0, levelTrend: [] }));

  await renderScreen(server, '/me');

  expect(await findControl('Find a game')).toBeOnTheScreen();
});

test('keeps the menu when the statistics fail to load', async () => {
  server.setError('GET /stats', 503, 'service_unavailable');

  await renderScreen(server, '/me');
  await findText('We couldn’t load this');

  expect(await findControl('My bookings')).toBeOnTheScreen();
});
