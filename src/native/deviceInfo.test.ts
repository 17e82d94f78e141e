import { Settings } from 'react-native';
import { setPlatform } from '../../test/native/platform';
import { readDeviceInfo } from './deviceInfo';

jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));

function setLocales(intlLocale: string, appleLanguages?: string[]): void {
  jest.mocked(Settings.get).mockImplementation(key => key === 'AppleLanguages' && appleLanguages);
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: intlLocale } as Intl.ResolvedDateTimeFormatOptions);
}

test("iOS reports the user's first language, even when the app has no such localization", () => {
  setPlatform('ios');
  setLocales('en-IN', ['hi-IN', 'en-IN']);

  expect(readDeviceInfo().languageTag).toBe('hi-IN');
});

test('iOS falls back to the Intl locale without a language list', () => {
  setPlatform('ios');
  setLocales('en-IN');

  expect(readDeviceInfo().languageTag).toBe('en-IN');
});

test('Android reports the Intl locale', () => {
  setPlatform('android');
  setLocales('hi-IN', ['en-US']);

  expect(readDeviceInfo().languageTag).toBe('hi-IN');
});
