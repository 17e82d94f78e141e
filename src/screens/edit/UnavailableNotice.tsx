import { useEffect, useState, type ReactElement } from 'react';

import { TextButton } from '../../components/TextButton';
import { selectDraftLocale, type SpeechRecoveryAction } from '../../state/speechSettingsSlice';
import { useAppStore, useStoreApi } from '../../state/StoreContext';
import { Notice } from '../common/Notice';
import { TranscribeAgainButton } from './TranscribeAgainButton';

const MESSAGE =
  "Transcription isn't available for this language on this device. Your recording is saved — type the words or try again later.";

type RecoveryAction = SpeechRecoveryAction | 'downloadRequested';

const DETAILS: Partial<Record<RecoveryAction, string>> = {
  permission: 'Saypile needs your permission to use the microphone and speech recognition.',
  systemSettings: 'Add the language in Settings › General › Keyboard, and turn on Dictation.',
  downloadRequested: 'Your phone was asked to download the language. Try again once it has.',
};

/** The unavailable message, with whatever would make the language available on this phone. */
export function UnavailableNotice(): ReactElement {
  const { getSpeechRecoveryAction, downloadLanguage, openSystemSettings } =
    useStoreApi().getState();
  const locale = useAppStore(selectDraftLocale);
  const [recoveryAction, setRecoveryAction] = useState<RecoveryAction>('none');

  useEffect(() => {
    void getSpeechRecoveryAction(locale).then(setRecoveryAction);
  }, [getSpeechRecoveryAction, locale]);

  async function requestDownload(): Promise<void> {
    // Set first, because from Android 14 the request may resolve only when the download ends.
    setRecoveryAction('downloadRequested');
    if (!(await downloadLanguage(locale))) setRecoveryAction('download');
  }

  return (
    <Notice tone="warning" text={MESSAGE} detail={DETAILS[recoveryAction]}>
      <TranscribeAgainButton />
      {recoveryAction === 'download' && (
        <TextButton
          icon="download"
          color="warning"
          label="Download language"
          onPress={requestDownload}
        />
      )}
      {recoveryAction === 'permission' && (
        <TextButton color="warning" label="Open Settings" onPress={openSystemSettings} />
      )}
    </Notice>
  );
}
