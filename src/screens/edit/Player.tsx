import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAppStore } from '../../state/StoreContext';
import {
  createPanelStyle,
  createStyleHook,
  PRESSED_OPACITY,
  radii,
  spacing,
  TOUCH_TARGET,
  useColors,
} from '../../theme';
import { formatDuration } from '../../voice/duration';

export function Player(): ReactElement {
  const styles = useStyles();
  const isPlaying = useAppStore(state => state.playbackStatus === 'playing');
  const startPlayback = useAppStore(state => state.startPlayback);
  const pausePlayback = useAppStore(state => state.pausePlayback);

  return (
    <View style={styles.player}>
      <Pressable
        role="button"
        aria-label={isPlaying ? 'Pause' : 'Hear it back'}
        onPress={isPlaying ? pausePlayback : startPlayback}
        style={({ pressed }) => [styles.playButton, pressed && styles.pressed]}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={26} color="onAccent" />
      </Pressable>
      <Timeline />
    </View>
  );
}

/** The only component that renders on a position update. */
function Timeline(): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const durationMs = useAppStore(state => state.draft.audioDurationMs ?? 0);
  const playbackPositionMs = useAppStore(state => Math.min(state.playbackPositionMs, durationMs));
  const seekPlayback = useAppStore(state => state.seekPlayback);
  /** The position when the drag began. It is held so that playback does not pull the thumb. */
  const [heldPositionMs, setHeldPositionMs] = useState<number | null>(null);
  const [draggedPositionMs, setDraggedPositionMs] = useState(0);
  const shownPositionMs = heldPositionMs === null ? playbackPositionMs : draggedPositionMs;
  const positionText = `${formatDuration(shownPositionMs)} / ${formatDuration(durationMs)}`;

  return (
    <View style={styles.timeline}>
      <View style={styles.labels}>
        <AppText variant="label">Hear it back</AppText>
        <AppText variant="captionMedium" color="textMuted" isTabular>
          {positionText}
        </AppText>
      </View>
      <Slider
        accessibilityLabel="Playback position"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / 1000)}
        aria-valuenow={Math.floor(shownPositionMs / 1000)}
        aria-valuetext={positionText}
        tapToSeek
        value={heldPositionMs ?? playbackPositionMs}
        maximumValue={Math.max(durationMs, 1)}
        onSlidingStart={() => {
          setHeldPositionMs(playbackPositionMs);
          setDraggedPositionMs(playbackPositionMs);
        }}
        // A screen reader changes the value without a drag.
        onValueChange={heldPositionMs === null ? seekPlayback : setDraggedPositionMs}
        onSlidingComplete={positionMs => {
          void seekPlayback(positionMs);
          setHeldPositionMs(null);
        }}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        thumbSize={16}
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    player: {
      ...createPanelStyle(colors),
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.md,
      padding: spacing.md,
      paddingRight: spacing.lg,
    },
    playButton: {
      alignItems: 'center',
      backgroundColor: colors.accent,
      borderRadius: radii.pill,
      height: 48,
      justifyContent: 'center',
      width: 48,
    },
    pressed: { opacity: PRESSED_OPACITY },
    timeline: { flex: 1 },
    labels: {
      alignItems: 'center',
      columnGap: spacing.sm,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
    },
    // The negative margin keeps a full touch target without making the panel taller.
    slider: { height: TOUCH_TARGET, marginVertical: (24 - TOUCH_TARGET) / 2 },
  })
);
