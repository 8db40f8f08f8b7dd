import { joinGame, listGames } from '@/api/generated';
import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { SAMPLE_PHONES } from '../testServer/TestServer';

test('play', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  await preview.openApp('/play', noa);
  await preview.captureScreen('play');

  await preview.setOffline(true);
  await preview.getText(t('errors.game_full')).scrollIntoViewIfNeeded();
  await preview.captureScreen('play-offline');
  await preview.setOffline(false);

  await preview.page.getByRole('button', { name: t('games.filters.level'), exact: true }).click();
  await preview.captureScreen('play-level');
  await preview.getControl(t('games.filters.apply')).click();
  await preview.getControl(t('games.filters.distance')).click();
  await preview.captureScreen('play-distance');
  await preview.getControl(t('games.filters.within', { distance: 5 }), 'radio').click();
  await preview.getControl(t('clubs.dateFilter.label')).click();
  await preview.getControl(/20/, 'radio').click();
  await preview.captureScreen('play-no-results');

  await preview.breakApi(/^\/games/, 'error');
  await preview.openApp('/play', noa);
  await preview.captureScreen('play-error');

  await preview.breakApi(/^\/games/, 'pending');
  await preview.openApp('/play', noa);
  await preview.captureScreen('play-loading', { isLoading: true });

  await preview.restoreApi();
  await preview.openApp('/', noa);
  await preview.page
    .getByRole('button', { name: t('games.join') })
    .first()
    .scrollIntoViewIfNeeded();
  await preview.captureScreen('games-nearby');

  await preview.openApp(`/clubs/${(await noa.findClub()).id}?section=games`, noa);
  await preview.captureScreen('games-at-club');
  await preview.openApp(`/clubs/${(await noa.findClub('Negev Smash')).id}?section=games`, noa);
  await preview.captureScreen('games-at-club-empty');
});

test('open game', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const { data } = await listGames({ client: noa.client });
  const [bookingId = '', outOfRangeId] = data.items.map(({ id }) => id);

  await preview.openApp(`/games/${outOfRangeId}`, noa);
  await preview.captureScreen('game-out-of-range');

  await preview.openApp(`/games/${bookingId}`, noa);
  await preview.captureScreen('game');

  const player = await server.createPlayer('Alexandrina-Konstantina Rosenblum-Azulay');
  await joinGame({ client: player.client, path: { bookingId } });
  await preview.getText(t('errors.game_full')).waitFor();
  await preview.captureScreen('game-full');

  await preview.openApp('/play', player);
  await preview.captureScreen('play-claimed');
  await player.payShare(bookingId);
  await preview.getText(t('games.joined')).waitFor();
  await preview.captureScreen('play-joined');

  await preview.breakApi(/^\/games/, 'pending');
  await preview.openApp(`/games/${bookingId}`, noa);
  await preview.captureScreen('game-loading', { isLoading: true });
});
