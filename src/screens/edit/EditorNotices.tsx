import type { ReactElement } from 'react';

import type { EditorNotice } from '../../state/editorSlice';
import { useAppStore } from '../../state/StoreContext';
import { Notice } from '../common/Notice';

const KEPT = 'What you said until then is here.';

const MESSAGES: Record<EditorNotice, string> = {
  backButton: `Recording stopped because you went back. ${KEPT}`,
  timeLimit: `Recording stopped at the 5-minute limit. ${KEPT}`,
  background: `Recording stopped because you left Saypile. ${KEPT}`,
  interrupted: `A call or an alarm stopped the recording. ${KEPT}`,
  muted: `Recording stopped because the microphone was muted, perhaps by a call. ${KEPT}`,
  startFailed: "The audio couldn't be recorded. The words that were heard are here.",
  stopFailed: "The audio couldn't be saved. Any words that were heard are here; type the rest.",
  restored: 'Saypile closed before you saved this, so we kept it for you.',
  restoredWithoutAudio: 'Saypile closed while recording. We kept the words, but not the audio.',
};

const FAILURES: EditorNotice[] = ['startFailed', 'stopFailed', 'restoredWithoutAudio'];

/** Says why the editor opened by itself, and reports failed writes. */
export function EditorNotices(): ReactElement {
  const notice = useAppStore(state => state.editorNotice);
  const saveError = useAppStore(state => state.saveError);
  const hasDraftWriteFailed = useAppStore(state => state.hasDraftWriteFailed);
  const dismissEditorNotice = useAppStore(state => state.dismissEditorNotice);

  return (
    <>
      {saveError !== null && <Notice tone="danger" text={saveError} />}
      {saveError === null && hasDraftWriteFailed && (
        <Notice
          tone="warning"
          text="Your latest changes would be lost if Saypile closed. Check that your phone has free storage."
        />
      )}
      {notice !== null && (
        <Notice
          tone={FAILURES.includes(notice) ? 'warning' : 'accent'}
          text={MESSAGES[notice]}
          onDismiss={dismissEditorNotice}
        />
      )}
    </>
  );
}
