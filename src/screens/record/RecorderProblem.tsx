import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import type { RecorderPhase, RecorderProblem } from '../../state/recordingSlice';
import { useStoreApi } from '../../state/StoreContext';
import { useAnnouncement } from '../common/useAnnouncement';

const CONTENT: Record<RecorderProblem, { icon: IconName; title: string; message: string }> = {
  microphoneDenied: {
    icon: 'microphone-off',
    title: 'The microphone is off',
    message: 'Saypile needs the microphone to record a prompt. Your voice stays on this phone.',
  },
  microphoneBusy: {
    icon: 'microphone-question',
    title: "Recording didn't start",
    message: 'A call or another app may be using the microphone. Try again when it has finished.',
  },
  storageFailed: {
    icon: 'database-alert-outline',
    title: "Recording didn't start",
    message: "Saypile couldn't save to this phone. Check that it has free storage, then try again.",
  },
};

interface ProblemProps {
  problem: RecorderProblem;
}

export function isRecorderProblem(phase: RecorderPhase): phase is RecorderProblem {
  return phase in CONTENT;
}

export function ProblemMessage({ problem }: ProblemProps): ReactElement {
  useAnnouncement(CONTENT[problem].title);
  return <EmptyState {...CONTENT[problem]} />;
}

export function ProblemButtons({ problem }: ProblemProps): ReactElement {
  const { openSystemSettings, openRecorder, endRecording, editNewPrompt } =
    useStoreApi().getState();

  function switchToTyping(): void {
    endRecording('cancel');
    editNewPrompt();
  }

  return (
    <>
      <ButtonRow>
        {problem === 'microphoneDenied' ? (
          <Button label="Open Settings" onPress={openSystemSettings} />
        ) : (
          <Button label="Try again" onPress={openRecorder} />
        )}
      </ButtonRow>
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={() => endRecording('cancel')} />
        <Button variant="secondary" label="Type instead" onPress={switchToTyping} />
      </ButtonRow>
    </>
  );
}
