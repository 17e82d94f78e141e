import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { PRESSED_OPACITY, TOUCH_TARGET, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  color?: ColorName;
}

export function TextButton(props: TextButtonProps): ReactElement {
  const { label, onPress, icon, color = 'accent' } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
  },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1 },
});
