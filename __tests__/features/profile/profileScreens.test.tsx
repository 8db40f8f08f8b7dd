import { screen, waitFor } from '@testing-library/react-native';

import { buildProfile } from '../../../dev/fakeServer/fixtures/core';
import { FakeDevice } from '../../../dev/standIns/FakeDevice';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { fillField, findText, pressControl } from '../../support/queries';

let server;

beforeEach(() => {
  server = createFakeServer();
  server.setResponse('PATCH /me', buildProfile());
});

function findProfileUpdate() {
  return waitFor(() => server.listRequests('PATCH /me')[0].body);
}

describe('setup', () => {
  function openSetup(fields) {
    const user = buildProfile({ isProfileComplete: false, ...fields });
    server.setResponse('GET /me', user);
    return renderScreen(server, '/auth/profile', { player: { token: 'token', user } });
  }

  test.each([
    [{ displayName: ' ' }, 'Enter the name other players will see.'],
    [{ homeCity: null }, 'Choose the city you live in'],
  ])('does not continue with %j', async (fields, expectedMessage) => {
    await openSetup(fields);

    await pressControl('Continue');

    expect(await findText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the name after going back a step', async () => {
    await openSetup({ displayName: '' });
    await fillField('Your name', 'Neta Bar');
    await pressControl('Continue');

    await pressControl('Back');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Neta Bar');
  });
});

describe('editing', () => {
  beforeEach(() => renderScreen(server, '/profile'));

  test('omits an earned level that was not changed', async () => {
    await pressControl('Left', 'radio');

    await pressControl('Save');

    expect(await findProfileUpdate()).not.toHaveProperty('level');
  });

  test('steps from an earned 3.6 up to 4.0', async () => {
    await pressControl('Higher level');

    await pressControl('Save');

    expect((await findProfileUpdate()).level).toBe(4);
  });

  test('describes the selected level in words', async () => {
    await pressControl('Higher level');

    expect(await findText('I control lobs and volleys')).toBeOnTheScreen();
  });

  test('saves a grid cell as an availability block', async () => {
    await pressControl('Friday · Morning', 'checkbox');

    await pressControl('Save');

    expect((await findProfileUpdate()).availability).toContainEqual({
      weekday: 5,
      startMin: 360,
      endMin: 720,
    });
  });

  test('saves exact hours that pass midnight', async () => {
    await pressControl('Exact hours');
    await pressControl('17:00–23:00');
    for (let stepCount = 0; stepCount < 3; stepCount += 1) await pressControl('End later');
    await pressControl('Use these hours');
    await pressControl('Done');

    await pressControl('Save');

    expect((await findProfileUpdate()).availability).toEqual([
      { weekday: 2, startMin: 1020, endMin: 1470 },
    ]);
  });

  test('closes after saving', async () => {
    await fillField('Your name', 'Noa L');

    await pressControl('Save');

    await waitFor(() => expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen());
  });

  test('keeps the input after a failed save', async () => {
    server.setTimedOut('PATCH /me');
    await fillField('Your name', 'Noa L');

    await pressControl('Save');
    await findText('This is taking too long.');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Noa L');
  });

  test('asks before leaving with unsaved changes', async () => {
    await fillField('Your name', 'Noa L');

    await pressControl('Back');

    expect(await findText('Discard changes?')).toBeOnTheScreen();
  });

  test('closes after discarding changes', async () => {
    await fillField('Your name', 'Noa L');
    await pressControl('Back');

    await pressControl('Discard');

    await waitFor(() => expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen());
  });
});

describe('synchronization', () => {
  test('sends the device language', async () => {
    server.setResponse('GET /me', buildProfile({ language: 'he' }));

    await renderScreen(server, '/profile');

    expect(await findProfileUpdate()).toEqual({ language: 'en' });
  });

  test('sends the location rounded to two decimals', async () => {
    const device = new FakeDevice();
    device.location.permission = 'granted';
    device.location.position = { lat: 32.0853, lng: 34.7818 };

    await renderScreen(server, '/profile', { device });

    expect(await findProfileUpdate()).toEqual({ location: { lat: 32.09, lng: 34.78 } });
  });

  test('clears the location once permission is withdrawn', async () => {
    server.setResponse('GET /me', buildProfile({ location: { lat: 32.09, lng: 34.78 } }));
    const device = new FakeDevice();
    device.location.permission = 'denied';

    await renderScreen(server, '/profile', { device });

    expect(await findProfileUpdate()).toEqual({ location: null });
  });
});
