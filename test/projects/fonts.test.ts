import { readdirSync } from 'node:fs';
import { readBytes, readPlist, resolvePath } from './projectFiles';
import { listResourceFiles } from './xcodeProject';

// The icon package's podspec and Gradle script bundle its font; iOS must still register it.
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

function listFonts(directory: string): string[] {
  return readdirSync(resolvePath(directory)).filter(fileName => fileName.endsWith('.ttf'));
}

const textFonts = listFonts('assets/fonts');

test('iOS registers the text fonts and the icon font', () => {
  const { UIAppFonts } = readPlist('ios/Saypile/Info.plist');

  expect(new Set(UIAppFonts)).toEqual(new Set([...textFonts, ...listFonts(ICON_FONT_DIRECTORY)]));
});

test.each(textFonts)('iOS bundles %s', fileName => {
  expect(listResourceFiles()).toContain(`assets/fonts/${fileName}`);
});

test.each(textFonts)('Android bundles an identical copy of %s', fileName => {
  const androidCopy = readBytes(`android/app/src/main/assets/fonts/${fileName}`);

  expect(androidCopy.equals(readBytes(`assets/fonts/${fileName}`))).toBe(true);
});
