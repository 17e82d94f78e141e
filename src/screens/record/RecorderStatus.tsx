import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
import { Icon } from '../../components/Icon';
import type { RecorderPhase } from '../../state/recordingSlice';
import { useAppStore } from '../../state/StoreContext';
import { spacing, useColors } from '../../theme';
import { useAnnouncement } from '../common/useAnnouncement';

interface RecorderStatusProps {
  phase: RecorderPhase;
}

function getTitle(phase: RecorderPhase, isRecognizing: boolean): string {
  if (phase === 'finishing') return 'Finishing…';
  if (phase !== 'recording') return 'Starting…';
  return isRecognizing ? 'Listening' : 'Recording';
}

export function RecorderStatus({ phase }: RecorderStatusProps): ReactElement {
  const colors = useColors();
  const isRecognizing = useAppStore(state => state.recognition.failure === null);
  const title = getTitle(phase, isRecognizing);
  useAnnouncement(phase === 'recording' ? title : null);

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <ColorDot color={phase === 'recording' ? colors.danger : colors.textMuted} size={10} />
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </View>
      <View style={styles.privacy}>
        <Icon name="lock-outline" size={15} />
        <AppText variant="captionMedium" color="textMuted">
          Stays on this phone
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  privacy: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});
