import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppStore, StoreState } from './types';

export const StoreContext = createContext<AppStore | null>(null);

/** Re-renders the component when the value that `selector` returns changes. */
export function useAppStore<Value>(selector: (state: StoreState) => Value): Value {
  const store = useContext(StoreContext);
  if (store === null) throw new Error('useAppStore was called outside StoreContext');
  return useStore(store, selector);
}
