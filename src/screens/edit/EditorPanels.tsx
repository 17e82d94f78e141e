import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useStoreApi } from '../../state/StoreContext';
import { spacing } from '../../theme';
import { EditorNotices } from './EditorNotices';
import { RecordingSection } from './RecordingSection';
import { TranscriptionNotice } from './TranscriptionNotice';

/** Everything above the input. It shrinks and scrolls when the keyboard or large text needs room. */
export function EditorPanels(): ReactElement {
  const store = useStoreApi();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const scrollRef = useRef<ScrollViewInstance>(null);

  function revealLatestNotice(): void {
    const { saveError, offeredTranscript } = store.getState();
    if (saveError !== null) scrollRef.current?.scrollTo({ y: 0, animated: false });
    else if (offeredTranscript !== null) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      onContentSizeChange={revealLatestNotice}
      style={[styles.panels, isKeyboardVisible && styles.aboveKeyboard]}
      contentContainerStyle={styles.content}
    >
      <EditorNotices />
      <RecordingSection />
      <TranscriptionNotice />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panels: { flexGrow: 0, flexShrink: 1, marginTop: spacing.xs },
  // Room for the player, so that the user can listen while typing the words.
  aboveKeyboard: { maxHeight: 140 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
