import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { durations, timings } from '../theme';

interface SheetTransition {
  /** 0 when the sheet is hidden, and 1 when it is fully shown. */
  progress: SharedValue<number>;
  /** False while the sheet slides, so that the second half of a double tap cannot hit a button. */
  isInteractive: boolean;
}

/**
 * Animates a sheet in, and delays the removal of its route until it has animated out. While
 * `interceptClose` is given, it is called instead and the route stays.
 */
export function useSheetTransition(interceptClose: (() => void) | undefined): SheetTransition {
  const navigation = useNavigation();
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const [hasOpened, setHasOpened] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const removalTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    progress.set(withTiming(1, timings.slow));
    const openTimer = setTimeout(() => setHasOpened(true), durations.slow);
    return () => {
      clearTimeout(openTimer);
      clearTimeout(removalTimer.current);
    };
  }, [progress]);

  usePreventRemove(true, ({ data }) => {
    if (interceptClose) {
      interceptClose();
    } else if (removalTimer.current === undefined) {
      setIsClosing(true);
      progress.set(withTiming(0, timings.base));
      const delayMs = isMotionReduced ? 0 : durations.base;
      removalTimer.current = setTimeout(() => navigation.dispatch(data.action), delayMs);
    }
  });

  return { progress, isInteractive: hasOpened && !isClosing };
}
