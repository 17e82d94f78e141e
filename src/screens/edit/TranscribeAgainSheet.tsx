import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { selectDraftLocale } from '../../state/speechSettingsSlice';
import { useAppStore } from '../../state/StoreContext';
import { LanguagePicker } from '../common/LanguagePicker';
import type { ScreenProps } from '../routes';

export function TranscribeAgainSheet({ navigation }: ScreenProps<'TranscribeAgain'>): ReactElement {
  const [locale, setLocale] = useState(useAppStore(selectDraftLocale));
  const transcribeDraft = useAppStore(state => state.transcribeDraft);

  function startTranscription(): void {
    void transcribeDraft(locale);
    navigation.goBack();
  }

  return (
    <Sheet
      label="Transcribe again"
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={() => navigation.goBack()} />
          <Button label="Transcribe" onPress={startTranscription} />
        </ButtonRow>
      }
    >
      <AppText role="heading" variant="heading">
        Which language did you speak?
      </AppText>
      <LanguagePicker locale={locale} onChange={setLocale} />
      <AppText variant="note" color="textMuted">
        A long recording can take about a minute. You'll be asked before any text is replaced.
      </AppText>
    </Sheet>
  );
}
