import { submitResult, getBracket, getTournamentMatch } from '@/api/generated';
import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { choosePartner, findActivity, registerAndPay } from '../testServer/activities';
import type { ApiPlayer } from '../testServer/ApiPlayer';
import { SAMPLE_PHONES } from '../testServer/TestServer';

const LONG_NAME = 'Alexandrina Bat-Sheva Rosenblum-Mizrahis';
const MAYA_PHONE = '052-555-0107';

/** Enters a win for `player` in each of their matches that can be played. */
async function winReadyMatches({ client, user }: ApiPlayer, activityId: string): Promise<void> {
  const { data: bracket } = await getBracket({ client, path: { id: activityId } });
  for (const { id } of bracket.matches.filter((match) => !match.winnerPairId)) {
    const { data: match } = await getTournamentMatch({ client, path: { id } });
    const teams = [match.teamA, match.teamB].map((team) => team.map((player) => player.id));
    const teamA = teams.find((team) => team.includes(user.id));
    const teamB = teams.find((team) => team !== teamA && team.length > 0);
    if (!teamA || !teamB) continue;
    const sets = [
      { a: 6, b: 4 },
      { a: 7, b: 5 },
    ];
    await submitResult({ client, body: { matchId: id, teamA, teamB, sets, winner: 'A' } });
  }
}

test('choosing a partner', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const tournament = await findActivity(noa, 'Marina Friday Open');
  await preview.openApp(`/activities/${tournament.id}`, noa);
  await preview.captureScreen('tournament');

  await preview.getControl(t('activities.sections.bracket'), 'radio').click();
  await preview.captureScreen('tournament-before-draw');

  const requester = await server.createPlayer(LONG_NAME);
  await registerAndPay(noa, tournament);
  await registerAndPay(requester, tournament);
  await choosePartner(requester, tournament, noa);
  await preview.openApp(`/activities/${tournament.id}`, noa);
  await preview.captureScreen('tournament-request');

  await preview.getControl(t('tournaments.partner.none.title')).click();
  await preview.getControl(LONG_NAME, 'radio').click();
  await preview.captureScreen('tournament-partner-sheet');

  await preview.getControl(t('common.save')).click();
  await preview.getControl(t('activities.sections.players'), 'radio').click();
  await preview.captureScreen('tournament-players');
});

test('the bracket', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const { id } = await findActivity(noa, 'Yarkon City Cup');
  await preview.openApp(`/activities/${id}`, noa);
  await preview.getControl(t('tournaments.enterScore')).waitFor();
  await preview.captureScreen('tournament-bracket');

  await preview.getControl(t('activities.sections.players'), 'radio').click();
  await preview.setOffline(true);
  await preview.captureScreen('tournament-pairs-offline');
  await preview.setOffline(false);

  const maya = await server.signIn(MAYA_PHONE);
  for (const winner of [maya, noa]) await winReadyMatches(winner, id);
  await preview.openApp(`/activities/${id}`, noa);
  await preview.page
    .getByText(t('tournaments.rounds.final'), { exact: true })
    .scrollIntoViewIfNeeded();
  await preview.captureScreen('tournament-champion');

  const emptyTournament = await findActivity(noa, 'Carmel Social Cup');
  await preview.openApp(`/activities/${emptyTournament.id}`, noa);
  await preview.getControl(t('activities.sections.players'), 'radio').click();
  await preview.captureScreen('tournament-no-players');

  await server.setTime(emptyTournament.registrationDeadline);
  await preview.openApp(`/activities/${emptyTournament.id}`, noa);
  await preview.captureScreen('tournament-cancelled');
});
