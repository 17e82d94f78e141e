import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { createStyleHook, PRESSED_OPACITY, radii, TOUCH_TARGET } from '../theme';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';

export interface ChipProps {
  label: string;
  onPress(): void;
  /** Omitted for a chip that is an action and not a choice. */
  isSelected?: boolean;
  /** A selected chip is filled when `strong`, and outlined when `subtle`. */
  emphasis?: 'strong' | 'subtle';
  dotColor?: string;
  icon?: IconName;
  count?: string;
  onLayout?: ViewProps['onLayout'];
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, isSelected, emphasis = 'strong', dotColor, icon, count } = props;
  const styles = useStyles();
  const isFilled = isSelected === true && emphasis === 'strong';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={count === undefined ? label : `${label} ${count}`}
      onPress={onPress}
      onLayout={props.onLayout}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isSelected && styles[emphasis]]}>
        {dotColor !== undefined && (
          <View style={[styles.dot, isFilled && styles.dotOnFill]}>
            <ColorDot color={dotColor} />
          </View>
        )}
        {icon && <Icon name={icon} size={16} color="accent" />}
        <AppText
          variant="label"
          color={isFilled ? 'onAccent' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="note" color={isFilled ? 'onAccent' : 'textMuted'} isTabular>
            {count}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    touchTarget: { justifyContent: 'center', minHeight: TOUCH_TARGET },
    pressed: { opacity: PRESSED_OPACITY },
    chip: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.pill,
      borderWidth: 1,
      flexDirection: 'row',
      gap: 7,
      maxWidth: 240,
      minHeight: 36,
      paddingHorizontal: 13,
    },
    strong: { backgroundColor: colors.accent, borderColor: colors.accent },
    subtle: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
    dot: { borderRadius: radii.pill, margin: -1.5, padding: 1.5 },
    dotOnFill: { backgroundColor: colors.onAccent },
    label: { flexShrink: 1 },
  })
);
