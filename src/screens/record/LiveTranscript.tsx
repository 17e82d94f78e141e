import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { useAppStore } from '../../state/StoreContext';
import { spacing, TRANSCRIPT_LINE_HEIGHT } from '../../theme';
import { getFullText, getStableText } from '../../voice/transcript';
import { RecognitionNotice } from './RecognitionNotice';

const SCREEN_HEIGHT_FRACTION = 0.2;
/** An even number of lines fits, so neither the full nor the half height cuts through a line. */
const HEIGHT_STEP = 2 * TRANSCRIPT_LINE_HEIGHT;

interface LiveTranscriptProps {
  isRecording: boolean;
}

/** The words so far, scrolled to their end. Its height is fixed, so the sheet does not grow. */
export function LiveTranscript({ isRecording }: LiveTranscriptProps): ReactElement {
  const { transcript, failure } = useAppStore(state => state.recognition);
  const scrollRef = useRef<ScrollViewInstance>(null);
  const targetHeight = useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION;
  const minHeight = Math.round(targetHeight / HEIGHT_STEP) * HEIGHT_STEP;
  const fullText = getFullText(transcript);
  const stableText = getStableText(transcript);
  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <View style={[styles.container, { minHeight }]}>
      {failure !== null && <RecognitionNotice failure={failure} />}
      {fullText !== '' && (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          nestedScrollEnabled
          onLayout={scrollToEnd}
          onContentSizeChange={scrollToEnd}
          style={{ maxHeight: failure === null ? minHeight : minHeight / 2 }}
        >
          <AppText variant="transcript">
            {stableText}
            <AppText variant="transcript" color="textMuted">
              {fullText.slice(stableText.length)}
            </AppText>
          </AppText>
        </ScrollView>
      )}
      {fullText === '' && failure === null && isRecording && (
        <AppText variant="transcript" color="textMuted">
          Say your prompt. The words will appear here.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
