import { createKeepAwake } from './keepAwake';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

test('the screen stays on until every holder has released it', () => {
  const keepAwake = createKeepAwake();
  const releaseFirst = keepAwake.acquire();
  const releaseSecond = keepAwake.acquire();

  releaseFirst();
  expect(mockActiveTags.size).toBe(1);

  releaseSecond();
  expect(mockActiveTags.size).toBe(0);
});
