import { incrementNewPromptsSaved } from '../database/appStateTable';
import { deleteDraft } from '../database/draftTable';
import { insertPrompt, updatePrompt } from '../database/promptsTable';
import { getCurrentTimestamp } from '../prompts/dates';
import {
  canSaveDraft,
  createDraftFromPrompt,
  createEmptyDraft,
  createPromptFromDraft,
  hasUnsavedChanges,
  type Draft,
} from '../prompts/draft';
import { getFilterPileId } from '../prompts/pileFilter';
import {
  getRecordingFields,
  NO_RECORDING,
  patchPrompts,
  type Prompt,
  type RecordingFields,
} from '../prompts/prompt';
import type { SqlDatabase } from '../services';
import type { RecordingOutcome } from '../voice/recordingSession';
import { removeUnreferencedAudio } from './audioCleanup';
import { describeFailure } from './failureMessage';
import { findPrompt } from './librarySlice';
import type { SliceContext, StoreState } from './types';

/** Why the editor opened, when the user did not ask for it. */
export type EditorNotice =
  Exclude<RecordingOutcome['endReason'], 'stop' | 'cancel'> | 'restored' | 'restoredWithoutAudio';

export interface EditorSlice {
  /** The prompt as it was when the editor opened, or null for a new one. */
  originalPrompt: Prompt | null;
  editorNotice: EditorNotice | null;
  /** The recording that "Delete recording" took off the draft. Its file stays until Save. */
  detachedRecording: RecordingFields | null;
  isSaving: boolean;
  saveError: string | null;
  openEditor(draft: Draft, notice: EditorNotice | null): void;
  editNewPrompt(): void;
  editPrompt(prompt: Prompt): void;
  dismissEditorNotice(): void;
  detachRecording(): void;
  reattachRecording(): void;
  /** Closes the editor on success, and sets `saveError` otherwise. */
  saveDraft(): Promise<void>;
  discardDraft(): Promise<void>;
  /** For when the screen goes away by itself. Unsaved changes stay open. */
  closeEditorIfUnchanged(): void;
}

export function selectHasUnsavedChanges(state: StoreState): boolean {
  return state.draftMode === 'editing' && hasUnsavedChanges(state.draft, state.originalPrompt);
}

export function createEditorSlice(context: SliceContext): EditorSlice {
  const { set, get, connection } = context;

  function releaseAudio(): void {
    get().cancelTranscription();
    void get().stopPlayback();
  }

  async function writePrompt(database: SqlDatabase): Promise<void> {
    const { draft, detachedRecording } = get();
    const original = findPrompt(get(), draft.promptId);
    const prompt = createPromptFromDraft(draft, original, getCurrentTimestamp());

    if (original === null) {
      await database.executeBatch([
        insertPrompt(prompt),
        incrementNewPromptsSaved(),
        deleteDraft(),
      ]);
      get().addNewPrompt(prompt);
      void get().requestReviewIfDue();
    } else {
      await database.executeBatch([updatePrompt(prompt), deleteDraft()]);
      get().setPrompts(patchPrompts(get().prompts, ({ id }) => id === prompt.id, prompt));
      get().refreshOrder();
    }
    set({ draftMode: 'closed', hasDraftWriteFailed: false });
    get().announce('Saved');
    await removeUnreferencedAudio(context, [original?.audioPath, detachedRecording?.audioPath]);
  }

  return {
    originalPrompt: null,
    editorNotice: null,
    detachedRecording: null,
    isSaving: false,
    saveError: null,

    openEditor(draft, editorNotice) {
      set({
        draft,
        draftMode: 'editing',
        originalPrompt: findPrompt(get(), draft.promptId),
        editorNotice,
        detachedRecording: null,
        saveError: null,
      });
    },

    editNewPrompt() {
      if (get().draftMode !== 'closed') return;
      get().openEditor(createEmptyDraft(getFilterPileId(get().filter)), null);
    },

    editPrompt(prompt) {
      if (get().draftMode === 'closed') get().openEditor(createDraftFromPrompt(prompt), null);
    },

    dismissEditorNotice: () => set({ editorNotice: null }),

    detachRecording() {
      if (get().draft.audioPath === null) return;
      releaseAudio();
      set({ detachedRecording: getRecordingFields(get().draft) });
      get().updateDraft(NO_RECORDING);
    },

    reattachRecording() {
      get().updateDraft({ ...get().detachedRecording });
      set({ detachedRecording: null });
    },

    async saveDraft() {
      const { draft, draftMode, isSaving } = get();
      if (isSaving || draftMode !== 'editing' || !canSaveDraft(draft)) return;
      releaseAudio();
      set({ isSaving: true, saveError: null });
      try {
        await connection.runExclusive(writePrompt);
      } catch (error) {
        set({ saveError: describeFailure("Your prompt wasn't saved.", error) });
      }
      set({ isSaving: false });
    },

    async discardDraft() {
      if (get().draftMode !== 'editing' || get().isSaving) return;
      releaseAudio();
      get().refreshOrder();
      await get().dropDraft(get().detachedRecording?.audioPath);
    },

    closeEditorIfUnchanged() {
      if (selectHasUnsavedChanges(get())) releaseAudio();
      else void get().discardDraft();
    },
  };
}
