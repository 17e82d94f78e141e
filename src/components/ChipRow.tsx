import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  type LayoutRectangle,
  type ScrollViewInstance,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../theme';
import { Chip, type ChipProps } from './Chip';

export interface ChipRowItem extends ChipProps {
  id: string;
}

interface ChipRowProps {
  /** Read by screen readers. */
  label: string;
  chips: ChipRowItem[];
}

/** A horizontal list of choices that keeps the selected one in view. */
export function ChipRow({ label, chips }: ChipRowProps): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const layoutsById = useRef(new Map<string | undefined, LayoutRectangle>());
  const [rowWidth, setRowWidth] = useState(0);
  const isMotionReduced = useReducedMotion();
  const selectedId = chips.find(chip => chip.isSelected)?.id;

  const centerSelectedChip = useCallback(() => {
    const layout = layoutsById.current.get(selectedId);
    if (layout === undefined || rowWidth === 0) return;
    const x = Math.max(layout.x - (rowWidth - layout.width) / 2, 0);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedId, rowWidth, isMotionReduced]);

  useEffect(centerSelectedChip, [centerSelectedChip]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ id, ...chipProps }) => (
        <Chip
          key={id}
          {...chipProps}
          onLayout={event => {
            layoutsById.current.set(id, event.nativeEvent.layout);
            if (id === selectedId) centerSelectedChip();
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
