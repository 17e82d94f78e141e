import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { createStyleHook, PRESSED_OPACITY, radii, spacing, TOUCH_TARGET } from '../theme';
import { AppText } from './AppText';

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  selectedValue: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>
): ReactElement {
  const { label, values, valueLabels, selectedValue, onChange } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <AppText variant="label" color={isSelected ? 'accent' : 'textMuted'}>
              {valueLabels[value]}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    track: {
      backgroundColor: colors.background,
      borderRadius: radii.field,
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 2,
    },
    segment: {
      alignItems: 'center',
      borderRadius: radii.tile,
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: TOUCH_TARGET,
      paddingHorizontal: spacing.sm,
    },
    selected: { backgroundColor: colors.accentSurface },
    pressed: { opacity: PRESSED_OPACITY },
  })
);
