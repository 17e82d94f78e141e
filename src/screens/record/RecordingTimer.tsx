import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useAppStore } from '../../state/StoreContext';
import { spacing } from '../../theme';
import { formatDuration, MAX_RECORDING_MS, RECORDING_WARNING_MS } from '../../voice/duration';
import { useAnnouncement } from '../common/useAnnouncement';

export function RecordingTimer(): ReactElement {
  const elapsedSeconds = useAppStore(state => Math.floor(state.recorderProgress.positionMs / 1000));
  const elapsedMs = Math.min(elapsedSeconds * 1000, MAX_RECORDING_MS);
  const isNearLimit = elapsedMs >= RECORDING_WARNING_MS;
  useAnnouncement(isNearLimit ? '30 seconds left' : null);

  return (
    <View accessible role="timer" style={styles.timer}>
      <AppText variant="timer" color={isNearLimit ? 'warning' : 'text'} isTabular>
        {formatDuration(elapsedMs)}
      </AppText>
      <AppText color={isNearLimit ? 'warning' : 'textMuted'} isTabular>
        {isNearLimit
          ? `· ${(MAX_RECORDING_MS - elapsedMs) / 1000} s left`
          : `/ ${formatDuration(MAX_RECORDING_MS)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    alignItems: 'baseline',
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingBottom: spacing.xs,
  },
});
