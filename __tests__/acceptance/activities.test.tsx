import { screen } from '@testing-library/react-native';

import { choosePartner, findActivity, registerAndPay } from '../../dev/testServer/activities';
import { payThroughScreen } from '../support/payment';
import { findControl, findText, matchText, pressControl } from '../support/queries';
import { openApp, server } from '../support/realServer';

test('a player registers for a class and pays its fee', async () => {
  const player = await server.createPlayer('Neta Bar');
  const chargedBefore = await server.sumLedger('chargedAgorot');
  const device = await openApp('/play?section=activities', player);

  await pressControl('Bandeja and Smash Clinic');
  await findControl('About', 'radio');
  await pressControl('Register · ₪90.00');
  await payThroughScreen(device, '₪90.00');

  expect(await findText('Registered')).toBeOnTheScreen();
  expect(await server.sumLedger('chargedAgorot')).toBe(chargedBefore + 9000);
});

test('a registration appears in My bookings', async () => {
  const player = await server.createPlayer('Roni Paz');
  await registerAndPay(player, await findActivity(player, 'Try Padel'));

  await openApp('/bookings', player);

  expect(await findControl('Try Padel')).toBeOnTheScreen();
});

test('a late cancellation refunds the amount that was shown', async () => {
  const player = await server.createPlayer('Yuval Mor');
  const activity = await findActivity(player, 'Bandeja and Smash Clinic');
  await registerAndPay(player, activity);
  await server.setTime('2027-01-10T22:00:00+02:00');
  const refundedBefore = await server.sumLedger('refundedAgorot');
  await openApp(`/activities/${activity.id}`, player);

  await pressControl('Cancel registration');
  await pressControl('Cancel and refund ₪45.00');

  await findText('You cancelled your registration');
  await server.setTime('2027-01-10T22:05:00+02:00');
  expect(await server.sumLedger('refundedAgorot')).toBe(refundedBefore + 4500);
});

describe('a tournament of four pairs', () => {
  let player;
  let tournament;

  beforeAll(async () => {
    player = await server.createPlayer('Alma Shor', { level: 4 });
    const partner = await server.createPlayer('Bar Nir', { level: 1 });
    const others = await Promise.all(
      Array.from({ length: 6 }, (_, index) => server.createPlayer(`Rival${index}`, { level: 2 })),
    );
    tournament = await findActivity(player, 'Carmel Social Cup');
    for (const entrant of [player, ...others, partner]) await registerAndPay(entrant, tournament);
    await choosePartner(partner, tournament, player);
  });

  test('pairs two players who choose each other', async () => {
    await openApp(`/activities/${tournament.id}`, player);

    await pressControl('Accept');

    expect(await findText('You play with Bar')).toBeOnTheScreen();
  });

  test('draws the top seed against the last one an hour before the start', async () => {
    await server.setTime(tournament.registrationDeadline);

    await openApp(`/activities/${tournament.id}`, player);

    expect(await findText('Your next match is against Rival4 and Rival5')).toBeOnTheScreen();
  });

  test('advances the winners as soon as the score is entered', async () => {
    await server.setTime(tournament.start);
    await openApp(`/activities/${tournament.id}`, player);

    await pressControl('Enter the score');
    for (const games of [6, 4, 6, 3]) await pressControl(`${games} games`);
    await pressControl('Submit for confirmation');
    await findText('Waiting for confirmation');
    await pressControl('Back');

    expect(await findControl('You, Bar beat Rival4, Rival5 6–4, 6–3')).toBeOnTheScreen();
    expect(screen.getByLabelText(matchText('You, Bar against To be decided'))).toBeOnTheScreen();
  });
});
