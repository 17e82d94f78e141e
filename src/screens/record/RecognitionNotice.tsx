import type { ReactElement } from 'react';

import { TextButton } from '../../components/TextButton';
import { useAppStore } from '../../state/StoreContext';
import type { RecognitionFailure } from '../../voice/transcriptionResult';
import { Notice } from '../common/Notice';

const MESSAGES: Record<RecognitionFailure, string> = {
  unavailable:
    "Transcription isn't available for this language on this device. Keep talking: you're still being recorded.",
  failed: "Transcription stopped working. Keep talking: you're still being recorded.",
};

interface RecognitionNoticeProps {
  failure: RecognitionFailure;
}

export function RecognitionNotice({ failure }: RecognitionNoticeProps): ReactElement {
  const isSpeechGranted = useAppStore(state => state.isSpeechGranted);
  const openSystemSettings = useAppStore(state => state.openSystemSettings);

  if (isSpeechGranted) return <Notice tone="warning" text={MESSAGES[failure]} />;
  return (
    <Notice
      tone="warning"
      text="Speech recognition is off for Saypile, so your words aren't written down. You're still being recorded."
    >
      <TextButton color="warning" label="Open Settings" onPress={openSystemSettings} />
    </Notice>
  );
}
