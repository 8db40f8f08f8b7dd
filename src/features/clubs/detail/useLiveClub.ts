import { useQueryClient } from '@tanstack/react-query';

import type { ListClubSlotsResponse, SlotStateChange } from '@/api/generated';
import { invalidateTags } from '@/api/queryClient';
import { useLiveEvents } from '@/hooks/useLiveEvents';

function applyStateChanges(
  grid: ListClubSlotsResponse | undefined,
  changes: SlotStateChange[],
): ListClubSlotsResponse | undefined {
  const statesById = new Map(changes.map(({ id, state }) => [id, state]));
  if (!grid?.items.some((slot) => statesById.has(slot.id))) return undefined;
  const items = grid.items.map((slot) => {
    const state = statesById.get(slot.id);
    return state ? { ...slot, state } : slot;
  });
  return { ...grid, items };
}

/** Keeps the club's cached grids and games current. Returns whether the socket is live. */
export function useLiveClub(clubId: string): boolean {
  const queryClient = useQueryClient();
  const grids = { queryKey: [{ tags: ['availability'], path: { id: clubId } }] };

  async function refetchGrids(): Promise<void> {
    // A response that is on its way can predate the change, so a new request follows it.
    await queryClient.refetchQueries(
      { ...grids, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    await queryClient.invalidateQueries(grids, { cancelRefetch: false });
  }

  function updateGrids(changes: SlotStateChange[] | null): void {
    if (changes) {
      queryClient.setQueriesData<ListClubSlotsResponse>(grids, (grid) =>
        applyStateChanges(grid, changes),
      );
    }
    if (!changes || queryClient.isFetching(grids)) void refetchGrids();
  }

  return useLiveEvents(`/live/clubs/${clubId}`, {
    onEvent(event) {
      if (event.type === 'slot.updated') updateGrids(event.slots);
      if (event.type === 'game.updated') invalidateTags(queryClient, ['games']);
    },
    refetch() {
      void refetchGrids();
      invalidateTags(queryClient, ['games']);
    },
  });
}
