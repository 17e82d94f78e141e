import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createStyleHook, durations, radii, timings } from '../../theme';

const ACTION_WIDTH = 92;
const DELETE_THRESHOLD = 120;
const ACTIVATION_DISTANCE = 12;

/** One element for every row, which React skips when a row is recycled. */
const DELETE_LABEL = <DeleteLabel />;

interface SwipeToDeleteProps {
  /** The list reuses this component for other items, and a new id resets the swipe. */
  itemId: string;
  /** Reports false only after the release, which a child may otherwise take for a press. */
  onSwipingChange(isSwiping: boolean): void;
  /** Resolves with whether the item was deleted. If it was not, the row slides back. */
  onDelete(itemId: string): Promise<boolean>;
}

export function SwipeToDelete(props: PropsWithChildren<SwipeToDeleteProps>): ReactElement {
  const { itemId, onSwipingChange, onDelete, children } = props;
  const styles = useStyles();
  const screenWidth = useSafeAreaFrame().width;
  const offset = useSharedValue(0);
  /** The item that the finger went down on, or null once the row shows another item. */
  const swipedItemId = useSharedValue<string | null>(null);

  useLayoutEffect(() => {
    offset.set(0);
    swipedItemId.set(null);
  }, [itemId, offset, swipedItemId]);

  async function deleteItem(deletedItemId: string): Promise<void> {
    if (!(await onDelete(deletedItemId))) offset.set(withTiming(0, timings.base));
  }

  function reportSwipeEnd(): void {
    setTimeout(() => onSwipingChange(false), durations.base);
  }

  const pan = usePanGesture({
    testID: `swipe-${itemId}`,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      swipedItemId.set(itemId);
      scheduleOnRN(onSwipingChange, true);
    },
    onUpdate: event => {
      'worklet';
      if (swipedItemId.get() !== null) offset.set(Math.min(event.translationX, 0));
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(reportSwipeEnd);
      const deletedItemId = swipedItemId.get();
      if (deletedItemId === null || event.canceled || event.translationX > -DELETE_THRESHOLD) {
        offset.set(withTiming(0, timings.base));
      } else {
        offset.set(
          withTiming(-screenWidth, timings.fast, () => scheduleOnRN(deleteItem, deletedItemId))
        );
      }
    },
  });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  // Hidden at rest, where it would show around the card's rounded corners.
  const actionStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.container}>
        <Animated.View aria-hidden style={[styles.background, actionStyle]}>
          {DELETE_LABEL}
        </Animated.View>
        <Animated.View testID="swipe-row" style={rowStyle}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function DeleteLabel(): ReactElement {
  return (
    <View style={useStyles().action}>
      <Icon name="trash-can-outline" size={24} color="onAccent" />
      <AppText variant="captionStrong" color="onAccent">
        Delete
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    container: { borderRadius: radii.card, marginBottom: 10, overflow: 'hidden' },
    background: {
      ...StyleSheet.absoluteFill,
      alignItems: 'flex-end',
      backgroundColor: colors.danger,
      justifyContent: 'center',
      left: radii.card,
    },
    action: { alignItems: 'center', minWidth: ACTION_WIDTH },
  })
);
