import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/TextButton';
import { useAppStore } from '../../state/StoreContext';
import { spacing } from '../../theme';
import { Notice } from '../common/Notice';
import { Player } from './Player';

export function RecordingSection(): ReactElement | null {
  const hasAudio = useAppStore(state => state.draft.audioPath !== null);
  const isDetached = useAppStore(state => state.detachedRecording !== null);
  const isUnplayable = useAppStore(state => state.playbackStatus === 'unplayable');
  const detachRecording = useAppStore(state => state.detachRecording);
  const reattachRecording = useAppStore(state => state.reattachRecording);

  if (isDetached) {
    return (
      <Notice tone="accent" icon="trash-can-outline" text="The recording is deleted when you save.">
        <TextButton icon="undo" label="Keep recording" onPress={reattachRecording} />
      </Notice>
    );
  }
  if (!hasAudio) return null;

  return (
    <View style={styles.section}>
      <Player />
      {isUnplayable && (
        <Notice
          tone="danger"
          text="This recording can't be played. It may be missing or damaged. Your text isn't affected."
        />
      )}
      <View style={styles.deleteRow}>
        <TextButton
          icon="trash-can-outline"
          color="textMuted"
          label="Delete recording"
          onPress={detachRecording}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  deleteRow: { flexDirection: 'row', marginLeft: spacing.xs, marginVertical: -spacing.sm + 2 },
});
