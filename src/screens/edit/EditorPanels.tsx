import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { useStoreApi } from '../../state/StoreContext';
import { spacing } from '../../theme';
import { EditorNotices } from './EditorNotices';
import { RecordingSection } from './RecordingSection';
import { TranscriptionNotice } from './TranscriptionNotice';

/** Everything above the input. It shrinks and scrolls when the keyboard or large text needs room. */
export function EditorPanels(): ReactElement {
  const store = useStoreApi();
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
      style={styles.panels}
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
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
