import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Toast } from '../../components/Toast';
import { describeDeletion } from '../../state/deletionSlice';
import { useAppStore } from '../../state/StoreContext';
import { fonts, PRESSED_OPACITY, spacing, TOUCH_TARGET } from '../../theme';

/** The current message, above the Undo toast so that it never hides it. */
export function Toasts(): ReactElement {
  const isFocused = useIsFocused();
  const toast = useAppStore(state => (isFocused ? state.toast : null));
  const undoableCount = useAppStore(state => (isFocused ? state.undoablePromptIds.length : 0));
  const undoDeletion = useAppStore(state => state.undoDeletion);

  return (
    <View style={styles.stack}>
      {toast && (
        <Toast text={toast.text} icon={toast.tone === 'error' ? 'alert-circle' : 'check-circle'} />
      )}
      {undoableCount > 0 && (
        <Toast text={`${describeDeletion(undoableCount)} ·`}>
          <Pressable
            role="button"
            onPress={undoDeletion}
            style={({ pressed }) => [styles.undoButton, pressed && styles.pressed]}
          >
            <AppText color="background" style={styles.undoLabel}>
              Undo
            </AppText>
          </Pressable>
        </Toast>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    alignItems: 'center',
    bottom: spacing.md,
    gap: spacing.sm,
    left: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
  },
  // The padding widens the touch target without moving the label.
  undoButton: {
    justifyContent: 'center',
    marginHorizontal: -spacing.lg,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
  },
  undoLabel: { fontFamily: fonts.extraBold },
  pressed: { opacity: PRESSED_OPACITY },
});
