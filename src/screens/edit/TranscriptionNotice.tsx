import type { ReactElement } from 'react';

import { TextButton } from '../../components/TextButton';
import { useAppStore } from '../../state/StoreContext';
import { Notice } from '../common/Notice';
import { TranscribeAgainButton } from './TranscribeAgainButton';
import { UnavailableNotice } from './UnavailableNotice';

export function TranscriptionNotice(): ReactElement | null {
  const status = useAppStore(state => state.draft.transcriptionStatus);
  const offeredTranscript = useAppStore(state => state.offeredTranscript);
  const cancelTranscription = useAppStore(state => state.cancelTranscription);
  const acceptOfferedTranscript = useAppStore(state => state.acceptOfferedTranscript);

  if (offeredTranscript !== null) {
    return (
      <Notice
        tone="accent"
        icon="text-box-check-outline"
        text="Replace your text with the new transcript?"
        detail={offeredTranscript}
        detailLineCount={4}
      >
        <TextButton label="Replace" onPress={acceptOfferedTranscript} />
        <TextButton label="Keep my text" onPress={cancelTranscription} />
      </Notice>
    );
  }

  switch (status) {
    case 'pending':
      return (
        <Notice isBusy tone="accent" text="Transcribing your recording on this phone…">
          <TextButton label="Cancel" onPress={cancelTranscription} />
        </Notice>
      );
    case 'failed':
      return (
        <Notice
          tone="warning"
          text="The words weren't all written down. Your recording is saved — type them or try again."
        >
          <TranscribeAgainButton />
        </Notice>
      );
    case 'unavailable':
      return <UnavailableNotice />;
    default:
      return null;
  }
}
