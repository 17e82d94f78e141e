import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../services';

export function createKeepAwake(): KeepAwake {
  let acquisitionCount = 0;

  return {
    acquire() {
      // The screen stays on while any tag is active, so each holder has its own.
      acquisitionCount += 1;
      const tag = `saypile-${acquisitionCount}`;

      // Both calls reject on Android while there is no activity, and thus no screen to keep on.
      activateKeepAwakeAsync(tag).catch(() => {});
      return () => {
        deactivateKeepAwake(tag).catch(() => {});
      };
    },
  };
}
