import type { ReactElement } from 'react';

import type { Activity, Bracket } from '@/api/generated';
import { AvatarStack } from '@/components/Avatar';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { ListSkeleton } from '@/components/Skeleton';
import { listTeamNames } from '@/features/results/teams';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { joinNames } from '@/utils/text';
import { formatDeadline } from '@/utils/time';

import { findPair, useBracket } from './bracket';
import { BracketTree } from './BracketTree';

function ChampionNotice({ bracket }: { bracket: Bracket }): ReactElement | null {
  const userId = useUserId();
  const champion = findPair(bracket, bracket.championPairId);
  if (!champion) return null;
  return (
    <Notice
      tone="success"
      icon="trophy"
      title={t('tournaments.champions', {
        names: joinNames(listTeamNames(champion.players, userId)),
      })}
      trailing={
        <AvatarStack
          names={champion.players.map((player) => player.displayName)}
          ringColor="tintSubtle"
        />
      }
    />
  );
}

function DrawnBracket({ activity }: { activity: Activity }): ReactElement {
  const query = useBracket(activity.id);
  const hasStarted = useServerTime() >= Date.parse(activity.start);
  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
      {(bracket) => (
        <>
          <ChampionNotice bracket={bracket} />
          <BracketTree bracket={bracket} hasStarted={hasStarted} />
        </>
      )}
    </QueryState>
  );
}

export function BracketSection({ activity }: { activity: Activity }): ReactElement {
  if (activity.state === 'drawn') return <DrawnBracket activity={activity} />;
  return (
    <EmptyState
      icon="git-network"
      title={t('tournaments.beforeDraw.title')}
      message={t('tournaments.beforeDraw.message', {
        deadline: formatDeadline(activity.registrationDeadline),
      })}
    />
  );
}
