import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
import { Icon } from '../../components/Icon';
import type { Pile } from '../../piles/pile';
import { createTint, radii, spacing } from '../../theme';

interface PromptDetailsProps {
  pile: Pile | undefined;
  /** Null without a recording. */
  duration: string | null;
  relativeDate: string;
}

/** The line below a card's text: its pile, its recording and its date. */
export const PromptDetails = memo(PromptDetailsContent);

function PromptDetailsContent({ pile, duration, relativeDate }: PromptDetailsProps): ReactElement {
  return (
    <View style={styles.details}>
      {pile && (
        <View style={[styles.pile, { backgroundColor: createTint(pile.color) }]}>
          <ColorDot color={pile.color} size={7} />
          <AppText variant="tag" numberOfLines={1} style={styles.pileName}>
            {pile.name}
          </AppText>
        </View>
      )}
      {duration !== null && (
        <View testID="recording-icon" style={styles.recording}>
          <Icon name="microphone" size={15} />
          <AppText variant="captionMedium" color="textMuted">
            {duration}
          </AppText>
        </View>
      )}
      <AppText variant="captionMedium" color="textMuted">
        {relativeDate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 10,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: 24,
    rowGap: spacing.xs,
  },
  pile: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
  pileName: { flexShrink: 1 },
  recording: { alignItems: 'center', flexDirection: 'row', gap: 2 },
});
