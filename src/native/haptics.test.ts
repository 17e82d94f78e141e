import { trigger } from 'react-native-haptic-feedback';
import { createHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['success', 'notificationSuccess'],
  ['impact', 'impactMedium'],
] as const)('the %s effect triggers %s', (effect, feedbackType) => {
  createHaptics().play(effect);

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
