// A model-based test. It runs random user actions against the store, injects a failure or a
// termination at a random database or file call, and compares every restart with the model.
import fc from 'fast-check';

import { readAppState } from '../src/database/appStateTable';
import { readDraft } from '../src/database/draftTable';
import { getPileCount } from '../src/prompts/pileFilter';
import { ACTIONS, describeLibrary, createModel } from './support/faultModel';
import { injectFaults } from './support/faultInjector';
import { createServices, launchStore } from './support/services';

const step = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS), 'saveTyped', 'saveSpoken', 'restart'),
  choice: fc.nat(1000),
  fault: fc.option(
    fc.record({
      kind: fc.constantFrom('fail', 'terminateBefore', 'terminateAfter'),
      callIndex: fc.nat(7),
    }),
    { freq: 2 }
  ),
});

async function startApp(services, fault) {
  const injector = injectFaults(services);
  injector.arm(fault);
  const store = await Promise.race([launchStore(services), injector.termination]);
  const hasFault = injector.disarm();
  return hasFault ? startApp(injector.getNextServices()) : { services, injector, store };
}

async function expectConsistentStorage({ services, store }, model) {
  const { prompts, piles, counts } = store.getState();
  const { totalCopies, newPromptsSaved } = await readAppState(services.database);
  expect({ totalCopies, newPromptsSaved }).toEqual(model.counters);

  const pileIds = [null, ...piles.map(pile => pile.id)];
  const countedTotal = pileIds.reduce((sum, id) => sum + getPileCount(counts, id), 0);
  expect(countedTotal).toBe(prompts.length);

  const draft = await readDraft(services.database);
  const referencedPaths = [...prompts, draft].flatMap(row => row?.audioPath ?? []);
  expect(new Set(await services.recordingFiles.list())).toEqual(new Set(referencedPaths));
}

/** Restarts, and returns the one of `candidates` that the stored library equals. */
async function restartAndMatch(app, candidates, fault) {
  jest.clearAllTimers();
  const next = await startApp(app.injector.getNextServices(), fault);
  const library = describeLibrary(next.store.getState());
  const matches = candidates.filter(model => model.isEqualTo(library));
  expect(library).toEqual((matches[0] ?? candidates[0]).describe());

  const model = matches.at(-1).withoutUndo();
  await expectConsistentStorage(next, model);
  await next.store.getState().discardDraft();
  app.services.database.close();
  return { app: next, model };
}

async function runSteps(steps) {
  let app = await startApp(await createServices());
  let model = createModel();

  for (const [stepIndex, { actionName, choice, fault }] of steps.entries()) {
    if (actionName === 'restart') {
      ({ app, model } = await restartAndMatch(app, [model], fault));
      continue;
    }
    const action = ACTIONS[actionName]({ ...app, model, choice, name: `Item ${stepIndex}` });
    if (action === null) continue;

    app.injector.arm(fault);
    const performing = Promise.race([action.perform(), app.injector.termination]);
    await jest.advanceTimersByTimeAsync(action.durationMs ?? 5);
    const isAcknowledged = await performing;
    const hasFault = app.injector.disarm();

    if (app.injector.isTerminated()) {
      // The action was cut short, so it may have been stored entirely or not at all.
      ({ app, model } = await restartAndMatch(app, [model, action.expected]));
    } else {
      // Without a fault the action succeeds. With one, it either succeeds or tells the user.
      expect(isAcknowledged || hasFault).toBe(true);
      model = isAcknowledged ? action.expected : (action.expectedAfterFailure ?? model);
      expect(describeLibrary(app.store.getState())).toEqual(model.describe());
    }
  }
  await restartAndMatch(app, [model]);
}

test('no failure or termination loses an acknowledged change or leaves storage inconsistent', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), runSteps), {
    seed: 2027,
    numRuns: 120,
  }));
