import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import {
  createStyleHook,
  PRESSED_OPACITY,
  radii,
  spacing,
  TOUCH_TARGET,
  type ColorName,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onAccent',
  secondaryDanger: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** A small pill, for a header. */
  isCompact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isCompact = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        pressed && styles.pressed,
      ]}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} size={22} color={color} />}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createStyleHook(colors => {
  const outlined = { backgroundColor: colors.surface, borderColor: colors.border, flexGrow: 1 };
  // In a `ButtonRow` a filled button takes most of the free width.
  const createFill = (color: string): ViewStyle => ({
    backgroundColor: color,
    borderColor: color,
    flexGrow: 12,
    paddingHorizontal: spacing.md,
  });
  return StyleSheet.create({
    button: {
      alignItems: 'center',
      borderRadius: radii.card,
      borderWidth: 1,
      flexDirection: 'row',
      gap: spacing.sm,
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: 54,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    primary: createFill(colors.accent),
    danger: createFill(colors.danger),
    secondary: outlined,
    secondaryDanger: outlined,
    compact: { borderRadius: radii.pill, flexGrow: 0, minHeight: TOUCH_TARGET, minWidth: 76 },
    disabled: { backgroundColor: colors.surfacePressed, borderColor: colors.surfacePressed },
    pressed: { opacity: PRESSED_OPACITY },
    label: { flexShrink: 1 },
  });
});
