import { buildBackup, buildBackupPrompt, buildPiles } from './builders';

const sortByText = prompts => [...prompts].sort((a, b) => a.text.localeCompare(b.text));

/** What the user would see of the store, in the model's terms. Texts and names are unique. */
export function describeLibrary({ prompts, piles }) {
  const livePrompts = prompts.filter(prompt => prompt.deletedAt === null);
  return {
    pileNames: piles.map(pile => pile.name),
    prompts: sortByText(livePrompts).map(({ text, copyCount, audioPath, pileId }) => ({
      text,
      copyCount,
      hasAudio: audioPath !== null,
      pileName: pileId && piles.find(pile => pile.id === pileId).name,
    })),
  };
}

/** An immutable model of the library. `undoable` holds the prompts that Undo would restore. */
export function createModel(fields = {}) {
  const state = {
    prompts: [],
    undoable: [],
    pileNames: [],
    counters: { totalCopies: 0, newPromptsSaved: 0 },
    ...fields,
  };
  const update = changes => createModel({ ...state, ...changes });
  const describe = () => ({ pileNames: state.pileNames, prompts: sortByText(state.prompts) });
  return {
    ...state,
    update,
    describe,
    isEqualTo: library => JSON.stringify(library) === JSON.stringify(describe()),
    withoutUndo: () => update({ undoable: [] }),
    increment: name =>
      update({ counters: { ...state.counters, [name]: state.counters[name] + 1 } }),
    addPrompt: (text, changes) =>
      update({
        prompts: [
          ...state.prompts,
          { text, copyCount: 0, hasAudio: false, pileName: null, ...changes },
        ],
      }),
    patchPrompt: (text, changes) =>
      update({
        prompts: state.prompts.map(row => (row.text === text ? { ...row, ...changes } : row)),
      }),
  };
}

/** Resolves with false when `operation` showed the user an error toast. */
async function isFreeOfErrors(store, operation) {
  store.setState({ toast: null });
  await operation();
  return store.getState().toast?.tone !== 'error';
}

/** Saves the open draft. If the editor reports a failure, discards it as a user might. */
async function saveOrDiscard(store, text) {
  store.getState().updateDraft({ text });
  await store.getState().saveDraft();
  const isSaved = store.getState().saveError === null;
  if (!isSaved) await store.getState().discardDraft();
  return isSaved;
}

function withPrompt(createAction) {
  return context => {
    const { model, store, choice } = context;
    const row = model.prompts[choice % model.prompts.length];
    if (!row) return null;
    const prompt = store.getState().prompts.find(({ text }) => text === row.text);
    return createAction({ ...context, row, prompt });
  };
}

function withPile(createAction) {
  return context => {
    const { piles } = context.store.getState();
    return piles.length === 0
      ? null
      : createAction({ ...context, pile: piles[context.choice % piles.length] });
  };
}

/**
 * Each returns null when it does not apply. Otherwise `perform` resolves with false if the user was
 * told of a failure, and `expected` is the model after a success.
 */
export const ACTIONS = {
  saveTyped: ({ store, model, name }) => ({
    expected: model.addPrompt(name).increment('newPromptsSaved'),
    perform() {
      store.getState().editNewPrompt();
      return saveOrDiscard(store, name);
    },
  }),

  saveSpoken: ({ store, model, name }) => ({
    expected: model.addPrompt(name, { hasAudio: true }).increment('newPromptsSaved'),
    durationMs: 160,
    async perform() {
      setTimeout(() => store.getState().endRecording('stop'), 150);
      await store.getState().openRecorder();
      const { draftMode, draft, discardDraft } = store.getState();
      if (draftMode === 'editing' && draft.audioPath !== null) return saveOrDiscard(store, name);
      await discardDraft();
      return false;
    },
  }),

  editText: withPrompt(({ store, model, name, prompt }) => ({
    expected: model.patchPrompt(prompt.text, { text: name }),
    perform() {
      store.getState().editPrompt(prompt);
      return saveOrDiscard(store, name);
    },
  })),

  deleteRecording: withPrompt(({ store, model, prompt }) => ({
    expected: model.patchPrompt(prompt.text, { hasAudio: false }),
    perform() {
      store.getState().editPrompt(prompt);
      store.getState().detachRecording();
      return saveOrDiscard(store, prompt.text);
    },
  })),

  copy: withPrompt(({ store, model, row, prompt }) => ({
    expected: model
      .patchPrompt(row.text, { copyCount: row.copyCount + 1 })
      .increment('totalCopies'),
    perform: () => isFreeOfErrors(store, () => store.getState().copyPrompt(prompt)),
  })),

  deletePrompt: withPrompt(({ store, model, row, prompt }) => ({
    expected: model.update({
      prompts: model.prompts.filter(other => other !== row),
      undoable: [...model.undoable, row],
    }),
    perform: () => isFreeOfErrors(store, () => store.getState().deletePrompt(prompt.id)),
  })),

  undo: ({ store, model }) => ({
    expected: model.update({ prompts: [...model.prompts, ...model.undoable], undoable: [] }),
    perform: () => isFreeOfErrors(store, () => store.getState().undoDeletion()),
  }),

  expireUndoWindow: ({ model }) => ({
    expected: model.withoutUndo(),
    durationMs: 5000,
    perform: async () => true,
  }),

  addPile: ({ store, model, name }) => ({
    expected: model.update({ pileNames: [...model.pileNames, name] }),
    perform: () =>
      store
        .getState()
        .savePile({ name, color: '#EF5350' })
        .then(Boolean, () => false),
  }),

  moveToPile: withPile(
    withPrompt(({ store, model, prompt, pile }) => ({
      expected: model.patchPrompt(prompt.text, { pileName: pile.name }),
      perform: () => isFreeOfErrors(store, () => store.getState().movePrompt(prompt.id, pile.id)),
    }))
  ),

  reorderPile: withPile(({ store, model, pile }) => ({
    expected: model.update({ pileNames: [...new Set([pile.name, ...model.pileNames])] }),
    perform: () => isFreeOfErrors(store, () => store.getState().movePile(pile.id, 0)),
  })),

  deletePile: withPile(({ store, model, pile }) => {
    const unfile = row => (row.pileName === pile.name ? { ...row, pileName: null } : row);
    return {
      expected: model.update({
        pileNames: model.pileNames.filter(name => name !== pile.name),
        prompts: model.prompts.map(unfile),
        undoable: model.undoable.map(unfile),
      }),
      perform: () => isFreeOfErrors(store, () => store.getState().deletePile(pile.id)),
    };
  }),

  importBackup: ({ store, services, model, name }) => ({
    expected: model
      .withoutUndo()
      .addPrompt(name, { pileName: name })
      .update({ pileNames: [...model.pileNames, name] }),
    expectedAfterFailure: model.withoutUndo(),
    async perform() {
      const piles = buildPiles(name);
      const prompts = [buildBackupPrompt({ text: name, pileId: piles[0].id })];
      services.backupFiles.selectText(JSON.stringify(buildBackup({ piles, prompts })));
      await store.getState().chooseBackup();
      await store.getState().confirmImport();
      return store.getState().importStatus.phase === 'imported';
    },
  }),
};
