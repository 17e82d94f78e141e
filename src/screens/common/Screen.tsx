import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '../../components/ButtonRow';
import { KeyboardAvoider } from '../../components/KeyboardAvoider';
import { createStyleHook, spacing } from '../../theme';
import { Toasts } from './Toasts';

interface ScreenProps {
  /** The screen's main buttons, in a bar at the bottom. */
  buttons?: ReactNode;
}

/** Keeps the content, the toasts and the buttons clear of the safe areas and the keyboard. */
export function Screen({ buttons, children }: PropsWithChildren<ScreenProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const safeArea = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.md) };
  return (
    <KeyboardAvoider>
      <View style={[styles.fill, safeArea]}>
        <View style={styles.fill}>
          {children}
          <Toasts />
        </View>
        {buttons && (
          <View style={styles.buttonBar}>
            <ButtonRow>{buttons}</ButtonRow>
          </View>
        )}
      </View>
    </KeyboardAvoider>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    fill: { flex: 1 },
    buttonBar: {
      borderTopColor: colors.border,
      borderTopWidth: 1,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
    },
  })
);
