import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { selectRecordingLocale } from '../../state/speechSettingsSlice';
import { useAppStore } from '../../state/StoreContext';
import { LanguagePicker } from '../common/LanguagePicker';
import type { ScreenProps } from '../routes';
import { LiveTranscript } from './LiveTranscript';
import { isRecorderProblem, ProblemButtons, ProblemMessage } from './RecorderProblem';
import { RecorderStatus } from './RecorderStatus';
import { RecordingTimer } from './RecordingTimer';
import { Waveform } from './Waveform';

export function RecordSheet({ navigation }: ScreenProps<'Record'>): ReactElement {
  const currentPhase = useAppStore(state => state.recorderPhase);
  const isEditing = useAppStore(state => state.draftMode === 'editing');
  const locale = useAppStore(selectRecordingLocale);
  const changeRecordingLocale = useAppStore(state => state.changeRecordingLocale);
  const endRecording = useAppStore(state => state.endRecording);
  const isClosed = currentPhase === 'closed';

  // The sheet keeps showing its last phase while it slides out.
  const [phase, setPhase] = useState(currentPhase);
  if (!isClosed && phase !== currentPhase) setPhase(currentPhase);

  useEffect(() => {
    if (isClosed) navigation.popTo(isEditing ? 'Edit' : 'Library');
  }, [isClosed, isEditing, navigation]);

  // Releases the microphone if a render error removes the sheet.
  useEffect(() => () => endRecording('stop'), [endRecording]);

  const interceptClose = isClosed ? undefined : () => endRecording('backButton');

  if (isRecorderProblem(phase)) {
    return (
      <Sheet
        label="Record"
        interceptClose={interceptClose}
        footer={<ProblemButtons problem={phase} />}
      >
        <ProblemMessage problem={phase} />
      </Sheet>
    );
  }

  const isFinishing = phase === 'finishing';
  return (
    <Sheet
      label="Record"
      interceptClose={interceptClose}
      footer={
        <>
          <RecordingTimer />
          <ButtonRow>
            <Button
              variant="secondary"
              label="Cancel"
              isDisabled={isFinishing}
              onPress={() => endRecording('cancel')}
            />
            <Button
              icon="stop"
              label="Stop"
              isBusy={isFinishing}
              onPress={() => endRecording('stop')}
            />
          </ButtonRow>
        </>
      }
    >
      <RecorderStatus phase={phase} />
      <LanguagePicker locale={locale} onChange={changeRecordingLocale} />
      <LiveTranscript isRecording={phase === 'recording'} />
      <Waveform />
    </Sheet>
  );
}
