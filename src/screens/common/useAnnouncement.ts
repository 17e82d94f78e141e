import { useEffect } from 'react';

import { useAppStore } from '../../state/StoreContext';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null): void {
  const announce = useAppStore(state => state.announce);
  useEffect(() => {
    if (message !== null) announce(message);
  }, [announce, message]);
}
