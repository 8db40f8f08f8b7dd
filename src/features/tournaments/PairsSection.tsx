import type { ReactElement } from 'react';

import type { Activity } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { QueryState } from '@/components/QueryState';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { RosterRow } from '@/features/activities/RosterRow';
import { t } from '@/i18n';

import { useBracket } from './bracket';

/** The players of a drawn tournament, by seed. */
export function PairsSection({ activity }: { activity: Activity }): ReactElement {
  const query = useBracket(activity.id);
  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
      {({ pairs }) =>
        pairs.map(({ id, seed, players }) => (
          <Column key={id} gap="xs">
            <Text role="heading" variant="label" color="textMuted">
              {t('tournaments.seed', { seed })}
            </Text>
            <ListCard>
              {players.map((player) => (
                <RosterRow key={player.id} player={player} />
              ))}
            </ListCard>
          </Column>
        ))
      }
    </QueryState>
  );
}
