import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useStoreApi } from '../../state/StoreContext';
import { createStyleHook } from '../../theme';

const BAR_WIDTH = 4;
const BAR_PITCH = 8;
const FADED_BAR_COUNT = 14;
const SILENCE_DB = -55;
const LOUD_DB = -8;
const SCROLL_TIMING = { duration: 100, easing: Easing.linear };

/** From 0 (silence) to 1 (loud speech). */
function convertToAmplitude(levelDb: number): number {
  return Math.min(Math.max((levelDb - SILENCE_DB) / (LOUD_DB - SILENCE_DB), 0), 1);
}

/** The level meter. Levels go to shared values, so a new level renders nothing in React. */
export function Waveform(): ReactElement {
  const store = useStoreApi();
  const styles = useStyles();
  const height = useSafeAreaFrame().height < 640 ? 40 : 68;
  const [barCount, setBarCount] = useState(0);
  /** Newest first. */
  const amplitudes = useSharedValue<number[]>([]);
  const scrollOffset = useSharedValue(0);

  useEffect(() => {
    let history: number[] = [];
    return store.subscribe(({ recorderProgress }, previous) => {
      if (recorderProgress === previous.recorderProgress) return;
      history = [convertToAmplitude(recorderProgress.levelDb), ...history.slice(0, barCount)];
      amplitudes.set(history);
      scrollOffset.set(
        withSequence(withTiming(BAR_PITCH, { duration: 0 }), withTiming(0, SCROLL_TIMING))
      );
    });
  }, [store, barCount, amplitudes, scrollOffset]);

  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));

  return (
    <View
      accessible
      role="img"
      aria-label="Microphone level"
      onLayout={event => setBarCount(Math.ceil(event.nativeEvent.layout.width / BAR_PITCH))}
      style={styles.container}
    >
      <Animated.View style={[styles.bars, { height }, scrollStyle]}>
        {Array.from({ length: barCount }, (_, index) => (
          <Bar
            key={index}
            amplitudes={amplitudes}
            index={index}
            maxHeight={height}
            opacity={Math.min((barCount - index) / FADED_BAR_COUNT, 1)}
          />
        ))}
      </Animated.View>
    </View>
  );
}

interface BarProps {
  amplitudes: SharedValue<number[]>;
  index: number;
  maxHeight: number;
  opacity: number;
}

function Bar({ amplitudes, index, maxHeight, opacity }: BarProps): ReactElement {
  const styles = useStyles();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max((amplitudes.get()[index] ?? 0) * maxHeight, BAR_WIDTH),
  }));
  return <Animated.View style={[styles.bar, { opacity }, heightStyle]} />;
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    container: { overflow: 'hidden' },
    bars: { alignItems: 'center', flexDirection: 'row-reverse', gap: BAR_PITCH - BAR_WIDTH },
    bar: { backgroundColor: colors.accent, borderRadius: BAR_WIDTH / 2, width: BAR_WIDTH },
  })
);
