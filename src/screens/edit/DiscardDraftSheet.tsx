import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useAppStore } from '../../state/StoreContext';
import type { StoreState } from '../../state/types';

function selectConsequence({ originalPrompt, draft }: StoreState): string {
  if (originalPrompt !== null) return 'The prompt goes back to how it was last saved.';
  return draft.audioPath === null
    ? "What you wrote hasn't been saved."
    : "The recording and its text haven't been saved.";
}

export function DiscardDraftSheet(): ReactElement {
  const isNew = useAppStore(state => state.originalPrompt === null);
  const consequence = useAppStore(selectConsequence);
  const discardDraft = useAppStore(state => state.discardDraft);
  return (
    <ConfirmationSheet
      title={isNew ? 'Discard this prompt?' : 'Discard your changes?'}
      message={consequence}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={discardDraft}
    />
  );
}
