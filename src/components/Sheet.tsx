import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, radii, spacing } from '../theme';
import { KeyboardAvoider } from './KeyboardAvoider';
import { useSheetTransition } from './useSheetTransition';

interface SheetProps {
  /** Read by screen readers. */
  label: string;
  /** Stays in view below the content, which scrolls. */
  footer: ReactNode;
  /** While given, the scrim does nothing and the back button calls this instead of closing. */
  interceptClose?(): void;
  /** Keeps the keyboard open. */
  hasTextInput?: boolean;
}

/** The whole content of a `transparentModal` route. Close it with any navigation action. */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactElement {
  const { label, footer, interceptClose, hasTextInput = false, children } = props;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const { progress, isInteractive } = useSheetTransition(interceptClose);
  const panelHeight = useSharedValue(useSafeAreaFrame().height);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() }],
  }));

  useEffect(() => {
    if (!hasTextInput) Keyboard.dismiss();
  }, [hasTextInput]);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={() => navigation.goBack()}
      style={styles.container}
    >
      <Animated.View style={[styles.scrim, scrimStyle]} />
      <KeyboardAvoider>
        <Pressable
          testID="sheet-scrim"
          aria-hidden
          tabIndex={-1}
          onPress={interceptClose ? undefined : () => navigation.goBack()}
          style={[styles.backdrop, { minHeight: insets.top + spacing.sm }]}
        />
        <Animated.View
          onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
          style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }, slideStyle]}
        >
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </Animated.View>
      </KeyboardAvoider>
      {!isInteractive && <View style={StyleSheet.absoluteFill} collapsable={false} />}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    container: { flex: 1, overflow: 'hidden' },
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim, pointerEvents: 'none' },
    backdrop: { flexGrow: 1 },
    panel: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      borderTopWidth: 1,
      flexShrink: 1,
      overflow: 'hidden',
    },
    content: { gap: spacing.lg, paddingBottom: spacing.xs, paddingHorizontal: 20, paddingTop: 22 },
    footer: { gap: 10, paddingHorizontal: 20, paddingTop: spacing.md },
  })
);
