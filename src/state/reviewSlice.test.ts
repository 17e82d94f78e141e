import { buildBackup, buildPrompt } from '../../test/support/builders';
import { createServices, launchStore, runWithTimers } from '../../test/support/services';

const prompt = buildPrompt();

/** One more new prompt meets the conditions. */
async function launchNearThreshold() {
  const services = await createServices({ prompts: [prompt] });
  await services.database.executeBatch([
    { sql: 'UPDATE app_state SET total_copies = 10, new_prompts_saved = 4' },
  ]);
  return { ...services, store: await launchStore(services) };
}

async function saveText(store, text) {
  store.getState().updateDraft({ text });
  await runWithTimers(store.getState().saveDraft());
}

function saveNewPrompt(store) {
  store.getState().editNewPrompt();
  return saveText(store, 'New');
}

test('the fifth new prompt requests a review, and the sixth does not', async () => {
  const { store, storeReview } = await launchNearThreshold();

  await saveNewPrompt(store);
  expect(storeReview.requestCount).toBe(1);

  await saveNewPrompt(store);
  expect(storeReview.requestCount).toBe(1);
});

test('neither an edit nor an import requests a review', async () => {
  const { store, storeReview, backupFiles, database } = await launchNearThreshold();
  await database.executeBatch([{ sql: 'UPDATE app_state SET new_prompts_saved = 5' }]);

  store.getState().editPrompt(prompt);
  await saveText(store, 'Edited');
  backupFiles.selectText(JSON.stringify(buildBackup()));
  await runWithTimers(store.getState().chooseBackup());
  await runWithTimers(store.getState().confirmImport());

  expect(store.getState().counts.total).toBe(2);
  expect(storeReview.requestCount).toBe(0);
});

test('a failure of the store API is invisible', async () => {
  const { store, storeReview } = await launchNearThreshold();
  storeReview.requestReview = jest.fn().mockRejectedValue(new Error('No store'));

  await saveNewPrompt(store);

  expect(storeReview.requestReview).toHaveBeenCalled();
  expect(store.getState()).toMatchObject({ toast: null, saveError: null, draftMode: 'closed' });
});
