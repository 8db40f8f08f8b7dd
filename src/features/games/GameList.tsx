import { type ReactElement, useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';

import { flattenPages } from '@/api/pagination';
import { Button } from '@/components/Button';
import { ItemList } from '@/components/ItemList';
import { QueryState } from '@/components/QueryState';
import { t } from '@/i18n';

import { GameCard } from './GameCard';
import { GameListSkeleton } from './GameListSkeleton';
import { GameSubscriptions } from './GameSubscriptions';
import { NoGames, type NoGamesProps } from './NoGames';
import type { GamesQuery } from './useGames';

/** A card that only scrolls past opens no socket. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 10, minimumViewTime: 400 };

interface GameListProps extends NoGamesProps {
  query: GamesQuery;
  /** The one club to keep live. The default is the clubs of the visible cards. */
  clubId?: string;
}

export function GameList({ query, clubId, ...actions }: GameListProps): ReactElement {
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const trackVisibleItems = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setFirstVisibleIndex((index) => viewableItems[0]?.index ?? index);
  }, []);
  const games = query.data ? flattenPages(query.data) : [];
  const liveClubIds = clubId ? [clubId] : games.slice(firstVisibleIndex).map(({ club }) => club.id);
  const createButton = (
    <Button
      variant="secondary"
      icon="add"
      label={t('games.create')}
      requiresNetwork
      onPress={actions.onCreate}
    />
  );
  return (
    <>
      <GameSubscriptions clubIds={liveClubIds} refetch={query.refetch} />
      <QueryState query={query} skeleton={<GameListSkeleton />}>
        {() => (
          <ItemList
            query={query}
            data={games}
            renderItem={({ item }) => <GameCard game={item} />}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={trackVisibleItems}
            ListEmptyComponent={<NoGames {...actions} />}
            ListFooterComponent={games.length > 0 ? createButton : null}
          />
        )}
      </QueryState>
    </>
  );
}
