import { AppState } from 'react-native';
import { createLifecycle } from './lifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
  [null, 'inactive'],
])('the app state %s is %s', (appState, expected) => {
  AppState.currentState = appState;

  expect(createLifecycle().getState()).toBe(expected);
});

test('a subscriber receives changes', () => {
  const listener = jest.fn();
  createLifecycle().subscribe(listener);
  const [, emitChange] = addEventListener.mock.lastCall!;

  emitChange('background');

  expect(listener).toHaveBeenCalledWith('background');
});

test('unsubscribing removes the native subscription', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });

  createLifecycle().subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
