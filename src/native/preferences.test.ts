import { createPreferences } from './preferences';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);

test('a value is readable at the next launch', async () => {
  await createPreferences().setItem('locale', 'hi-IN');

  expect(await createPreferences().getItem('locale')).toBe('hi-IN');
});

test('a removed value reads as null', async () => {
  const preferences = createPreferences();
  await preferences.setItem('locale', 'hi-IN');

  await preferences.removeItem('locale');

  expect(await preferences.getItem('locale')).toBeNull();
});
