import { replaceEqualDeep } from '@tanstack/react-query';

/** A store for `useSyncExternalStore`. A field that has not changed keeps its identity, so its part does not render. */
export function createHudStore<State>(readState: () => State) {
  const listeners = new Set<() => void>();
  let state = readState();

  return {
    getState: () => state,

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    refreshState(): void {
      state = replaceEqualDeep(state, readState());
      for (const listener of listeners) listener();
    },
  };
}
