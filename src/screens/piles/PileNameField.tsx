import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
import { TextField } from '../../components/TextField';
import { MAX_PILE_NAME_LENGTH, trimPileName, type PileNameError } from '../../piles/pile';
import { countCharacters } from '../../prompts/text';
import { spacing } from '../../theme';
import { useAnnouncement } from '../common/useAnnouncement';

const ERROR_MESSAGES: Record<PileNameError, string> = {
  empty: 'Give the pile a name.',
  tooLong: `Use ${MAX_PILE_NAME_LENGTH} characters or fewer.`,
  duplicate: 'You already have a pile with this name.',
};

interface PileNameFieldProps {
  name: string;
  color: string;
  error: PileNameError | null;
  autoFocus: boolean;
  onChange(name: string): void;
  onSubmit(): void;
}

export function PileNameField(props: PileNameFieldProps): ReactElement {
  const { name, color, error, autoFocus, onChange, onSubmit } = props;
  const errorMessage = error && ERROR_MESSAGES[error];
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <TextField
        label="Pile name"
        placeholder="Pile name"
        value={name}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        enterKeyHint="done"
        hasError={error !== null}
        leading={<ColorDot color={color} size={14} />}
        trailing={
          <AppText
            variant="caption"
            color={error === 'tooLong' ? 'danger' : 'textMuted'}
            isTabular
            style={styles.counter}
          >
            {countCharacters(trimPileName(name))}/{MAX_PILE_NAME_LENGTH}
          </AppText>
        }
      />
      {errorMessage && (
        <AppText variant="captionMedium" color="danger" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  counter: { paddingRight: spacing.md },
  error: { marginLeft: spacing.xs },
});
