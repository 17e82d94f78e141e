import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppStore, StoreState } from './types';

export const StoreContext = createContext<AppStore | null>(null);

/** For reading the state once, without subscribing to it. */
export function useStoreApi(): AppStore {
  const store = useContext(StoreContext);
  if (store === null) throw new Error('StoreContext has no provider');
  return store;
}

/** Re-renders the component when the value that `selector` returns changes. */
export function useAppStore<Value>(selector: (state: StoreState) => Value): Value {
  return useStore(useStoreApi(), selector);
}
