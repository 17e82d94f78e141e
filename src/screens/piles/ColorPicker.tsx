import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PILE_COLOR_NAMES, PILE_COLORS, type PileColor } from '../../piles/colors';
import { createStyleHook, PRESSED_OPACITY, radii, spacing } from '../../theme';

const ROWS = [PILE_COLORS.slice(0, 5), PILE_COLORS.slice(5)];

interface ColorPickerProps {
  selectedColor: PileColor;
  onChange(color: PileColor): void;
}

export function ColorPicker({ selectedColor, onChange }: ColorPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Color" style={styles.rows}>
      {ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(color => (
            <Pressable
              key={color}
              role="radio"
              aria-label={PILE_COLOR_NAMES[color]}
              aria-checked={color === selectedColor}
              onPress={() => onChange(color)}
              style={({ pressed }) => [
                styles.ring,
                color === selectedColor && styles.selectedRing,
                pressed && styles.pressed,
              ]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === selectedColor && <Icon name="check" size={24} color="onPileColor" />}
              </View>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    rows: { gap: spacing.xs },
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    ring: { borderColor: colors.surface, borderRadius: radii.pill, borderWidth: 2, padding: 3 },
    selectedRing: { borderColor: colors.text },
    pressed: { opacity: PRESSED_OPACITY },
    swatch: {
      alignItems: 'center',
      borderRadius: radii.pill,
      height: 44,
      justifyContent: 'center',
      width: 44,
    },
  })
);
