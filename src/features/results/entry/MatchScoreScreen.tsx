import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { TournamentMatch } from '@/api/generated';
import { getTournamentMatchOptions } from '@/api/generated/@tanstack/react-query.gen';
import { DateCard } from '@/components/DateCard';
import { getRoundName } from '@/features/tournaments/rounds';
import { useServerTime } from '@/hooks/useServerTime';
import { getLocalized, t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { joinDetails } from '@/utils/text';

import { findUserTeam, getOtherTeam } from '../teams';
import { ScoreEntryLayout, ScoreEntryUnavailable } from './ScoreEntryLayout';
import { ScoreForm } from './ScoreForm';

function MatchScoreForm({ match }: { match: TournamentMatch }): ReactElement {
  const now = useServerTime();
  const teams = { A: match.teamA, B: match.teamB };
  const ownTeam = findUserTeam(teams, useUserId());
  if (!ownTeam) return <ScoreEntryUnavailable reason={t('errors.not_match_player')} />;

  const opponents = teams[getOtherTeam(ownTeam)];
  if (opponents.length === 0 || now < Date.parse(match.start)) {
    return <ScoreEntryUnavailable reason={t('errors.match_not_ready')} />;
  }
  return (
    <ScoreForm source={{ matchId: match.id }} initialTeams={{ A: teams[ownTeam], B: opponents }}>
      <DateCard
        date={match.start}
        title={getLocalized(match, 'title')}
        subtitle={joinDetails(
          getRoundName(match.roundIndex, match.roundCount),
          getLocalized(match.club, 'name'),
        )}
      />
    </ScoreForm>
  );
}

export function MatchScoreScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const matchQuery = useQuery({ ...getTournamentMatchOptions({ path: { id } }), staleTime: 0 });
  return (
    <ScoreEntryLayout gameQuery={matchQuery} resultId={matchQuery.data?.resultId}>
      {(match) => <MatchScoreForm match={match} />}
    </ScoreEntryLayout>
  );
}
