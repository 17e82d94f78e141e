import { AppState } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../services';

export function createLifecycle(): AppLifecycle {
  return {
    getState: () => convertAppState(AppState.currentState),

    subscribe(listener) {
      const subscription = AppState.addEventListener('change', appState =>
        listener(convertAppState(appState))
      );
      return () => subscription.remove();
    },
  };
}

/** iOS reports `unknown` during launch. */
function convertAppState(appState: string | null | undefined): LifecycleState {
  return appState === 'active' || appState === 'background' ? appState : 'inactive';
}
