import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resetFunctions: (() => void)[] = [];

/** Creates a zustand store that returns to `initialState` on sign-out. */
export function createAccountStore<State extends object>(
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  resetFunctions.push(() => store.setState(initialState, true));
  return store;
}

export function resetAccountStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}
