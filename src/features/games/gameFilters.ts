import { createAccountStore } from '@/stores/createAccountStore';
import type { LevelRange } from '@/utils/levels';

interface GameFilters {
  levelRange: LevelRange | null;
  date: string | null;
  maxDistanceKm: number | null;
}

export const NO_GAME_FILTERS: GameFilters = { levelRange: null, date: null, maxDistanceKm: null };

export const useGameFilters = createAccountStore(NO_GAME_FILTERS);

export function updateGameFilters(changes: Partial<GameFilters>): void {
  useGameFilters.setState(changes);
}
