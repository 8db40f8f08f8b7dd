import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Result, ResultPlayer } from '@/api/generated';
import { getResultOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { DateCard } from '@/components/DateCard';
import { FooterBar } from '@/components/FooterBar';
import { Header } from '@/components/Header';
import { ListRow } from '@/components/ListRow';
import { Hint } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getLocalized, t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatLevelLabel } from '@/utils/levels';
import { formatFullName, joinDetails } from '@/utils/text';
import { formatDayTime } from '@/utils/time';

import { LevelChange } from './LevelChange';
import { ResultSkeleton } from './ResultSkeleton';
import { ResultStateNotice } from './ResultStateNotice';
import { ReviewActions } from './ReviewActions';
import { Scoreboard } from './Scoreboard';
import { groupPlayersByTeam } from './teams';
import { WinnerCard } from './WinnerCard';

function PlayerRow({ player }: { player: ResultPlayer }): ReactElement {
  const hasProfile = useUserId() !== player.id && player.displayName !== '';
  return (
    <ListRow
      leading={<Avatar name={player.displayName} />}
      title={formatFullName(player)}
      subtitle={formatLevelLabel(player.levelAfter ?? player.level)}
      trailing={<LevelChange player={player} />}
      onPress={hasProfile ? () => router.push(`/players/${player.id}`) : undefined}
    />
  );
}

function ResultContent({ result }: { result: Result }): ReactElement {
  const teams = groupPlayersByTeam(result);
  const gameRoute = result.bookingId
    ? `/bookings/${result.bookingId}`
    : `/activities/${result.activityId}`;
  return (
    <>
      <DateCard
        date={result.playedAt}
        title={getLocalized(result, 'clubName')}
        subtitle={joinDetails(
          formatDayTime(result.playedAt),
          result.matchId && t('results.tournament'),
        )}
        onPress={() => router.navigate(gameRoute)}
      />
      <ResultStateNotice result={result} />
      <Scoreboard teams={teams} sets={result.sets} firstTeam={result.winner} />
      {result.state !== 'disputed' && <WinnerCard teams={teams} score={result} />}
      <SectionHeader title={t('results.players')} />
      <ListCard>
        {result.players.map((player) => (
          <PlayerRow key={player.id} player={player} />
        ))}
      </ListCard>
      <Hint icon="trending-up" message={t('results.levelRule')} />
    </>
  );
}

function ResultFooter({ result }: { result: Result }): ReactElement | null {
  const userId = useUserId();
  if (result.canReview) {
    return (
      <FooterBar>
        <ReviewActions key={result.id} result={result} />
      </FooterBar>
    );
  }
  if (result.replacementId) {
    return (
      <FooterBar>
        <Button
          label={t('results.openReplacement')}
          onPress={() => router.replace(`/results/${result.replacementId}`)}
        />
      </FooterBar>
    );
  }
  const canEnterScore = result.matchId !== null || result.submittedBy === userId;
  if (result.state !== 'disputed' || !canEnterScore) return null;
  const entryRoute = result.matchId
    ? `/tournament-matches/${result.matchId}/score`
    : `/bookings/${result.bookingId}/score`;
  return (
    <FooterBar>
      <Button label={t('results.enterAgain')} onPress={() => router.replace(entryRoute)} />
    </FooterBar>
  );
}

export function ResultDetail({ resultId }: { resultId: string }): ReactElement {
  const query = useScreenQuery(getResultOptions({ path: { id: resultId } }));
  return (
    <Screen header={<Header title={t('results.title')} />} updatedAt={query.dataUpdatedAt}>
      <QueryState query={query} skeleton={<ResultSkeleton />}>
        {(result) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ResultContent result={result} />
            </ScrollContent>
            <ResultFooter result={result} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function ResultScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResultDetail resultId={id} />;
}
