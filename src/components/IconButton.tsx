import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { createStyleHook, radii, TOUCH_TARGET, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, size = 24, color, isDisabled = false } = props;
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      borderRadius: radii.pill,
      height: TOUCH_TARGET,
      justifyContent: 'center',
      width: TOUCH_TARGET,
    },
    pressed: { backgroundColor: colors.surfacePressed },
    disabled: { opacity: 0.35 },
  })
);
