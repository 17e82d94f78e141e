import { AccessibilityInfo } from 'react-native';
import { createScreenReader } from './screenReader';

async function createWithInitialSetting(isEnabled: boolean) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);
  const screenReader = createScreenReader();
  await Promise.resolve();
  return screenReader;
}

test('reports a screen reader that was on at launch', async () => {
  const screenReader = await createWithInitialSetting(true);

  expect(screenReader.isEnabled()).toBe(true);
});

test('reports a screen reader that is turned on later', async () => {
  const screenReader = await createWithInitialSetting(false);
  const [, emitChange] = jest.mocked(AccessibilityInfo.addEventListener).mock.lastCall!;

  emitChange(true);

  expect(screenReader.isEnabled()).toBe(true);
});

test('an announcement is queued behind current speech', async () => {
  const screenReader = await createWithInitialSetting(true);

  screenReader.announce('Copied');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Copied', {
    queue: true,
  });
});
