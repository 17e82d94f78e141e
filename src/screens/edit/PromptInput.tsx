import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { countCharacters, formatCount, formatNumber, MAX_PROMPT_LENGTH } from '../../prompts/text';
import { useAppStore } from '../../state/StoreContext';
import { spacing } from '../../theme';
import { useAnnouncement } from '../common/useAnnouncement';

const COUNTER_THRESHOLD = 18_000;

export function PromptInput(): ReactElement {
  const { text, audioPath } = useAppStore(state => state.draft);
  const updateDraft = useAppStore(state => state.updateDraft);
  const [isInitiallyEmpty] = useState(text === '' && audioPath === null);
  const length = countCharacters(text);
  const excessLength = length - MAX_PROMPT_LENGTH;
  const isTooLong = excessLength > 0;
  useAnnouncement(isTooLong ? 'The prompt is too long to save' : null);

  return (
    <>
      {/* No `maxLength`: it would truncate a paste silently. */}
      <TextField
        multiline
        label="Prompt text"
        placeholder="Type your prompt"
        value={text}
        onChangeText={newText => updateDraft({ text: newText })}
        autoFocus={isInitiallyEmpty}
        hasError={isTooLong}
      />
      {length >= COUNTER_THRESHOLD && (
        <AppText
          variant="captionMedium"
          color={isTooLong ? 'danger' : 'textMuted'}
          isTabular
          style={styles.counter}
        >
          {isTooLong
            ? `Too long. Remove ${formatCount(excessLength, 'character')} to save.`
            : `${formatNumber(length)} / ${formatNumber(MAX_PROMPT_LENGTH)}`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counter: { marginHorizontal: spacing.xs, marginTop: 6, textAlign: 'right' },
});
