import { assignPlayer } from '@/features/results/entry/scoreDraft';
import { scoreSchema } from '@/features/results/entry/scoreSchema';
import { formatScore } from '@/features/results/formatScore';
import { results } from '@/i18n/en/results';
import { isolateLtr } from '@/utils/text';

import scoreTable from '../../../server/tests/results/score_cases.json';

function listIssues(scoreCase) {
  const { teamA, teamB, sets, winner } = { ...scoreTable.defaults, ...scoreCase };
  const score = { teamA: teamA.map(String), teamB: teamB.map(String), sets, winner };
  return scoreSchema.safeParse(score).error?.issues ?? [];
}

test.each(scoreTable.cases)('scoreSchema $name', (scoreCase) => {
  const invalidFields = listIssues(scoreCase).map(({ path }) => path.join('.'));

  expect(invalidFields).toEqual(scoreCase.invalidFields);
});

test('every issue of scoreSchema has a text in the catalogue', () => {
  const codes = scoreTable.cases.flatMap(listIssues).map(({ message }) => message);

  expect(Object.keys(results.issues)).toEqual(expect.arrayContaining(codes));
});

test('formatScore puts the games and tiebreak points of firstTeam first', () => {
  const sets = [
    { a: 6, b: 4 },
    { a: 7, b: 6, tbA: 9, tbB: 7 },
  ];

  expect(formatScore(sets, 'B')).toBe(isolateLtr('4–6, 6–7 (7–9)'));
});

describe('assignPlayer', () => {
  const lineup = { teamA: ['noa', 'omer'], teamB: ['dana', 'eli'] };

  test('swaps with the last player of a full team', () => {
    expect(assignPlayer(lineup, 'dana', 'teamA')).toEqual({
      teamA: ['noa', 'dana'],
      teamB: ['eli', 'omer'],
    });
  });

  test('removes a player who did not play', () => {
    expect(assignPlayer(lineup, 'omer', 'none')).toEqual({ ...lineup, teamA: ['noa'] });
  });

  test('keeps a player who is assigned to their own team', () => {
    expect(assignPlayer(lineup, 'omer', 'teamA')).toEqual(lineup);
  });
});
