import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { createStyleHook, durations, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ToastProps {
  text: string;
  icon?: IconName;
}

/** A toast without an action in `children` lets touches through to the content beneath it. */
export function Toast({ text, icon, children }: PropsWithChildren<ToastProps>): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      entering={FadeIn.duration(durations.fast)}
      exiting={FadeOut.duration(durations.base)}
      style={[styles.toast, children === undefined && styles.passive]}
    >
      {icon && <Icon name={icon} color="background" />}
      <AppText variant="bodyMedium" color="background" style={styles.text}>
        {text}
      </AppText>
      {children}
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    toast: {
      alignItems: 'center',
      backgroundColor: colors.text,
      borderRadius: radii.sheet,
      boxShadow: `0 6px 20px ${colors.shadow}`,
      flexDirection: 'row',
      gap: spacing.sm,
      maxWidth: '100%',
      paddingHorizontal: 18,
    },
    passive: { pointerEvents: 'none' },
    text: { flexShrink: 1, paddingVertical: spacing.md },
  })
);
