import { Easing, type WithTimingConfig } from 'react-native-reanimated';

export const durations = { fast: 120, base: 200, slow: 320 };

const easing = Easing.out(Easing.cubic);

/** Reanimated skips these animations when Reduce Motion is on. */
export const timings = {
  fast: { duration: durations.fast, easing },
  base: { duration: durations.base, easing },
  slow: { duration: durations.slow, easing },
} satisfies Record<string, WithTimingConfig>;
