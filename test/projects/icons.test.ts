import { findAttributes, readBytes, readJson, readXml } from './projectFiles';

const IOS_ICON_SET = 'ios/Saypile/Images.xcassets/AppIcon.appiconset';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const PNG_COLOR_TYPE_RGB = 2;

const iosIcons = readJson(`${IOS_ICON_SET}/Contents.json`).images;

/** Reads the fields of the IHDR chunk, which are at fixed offsets in every PNG. */
function readPngHeader(filePath: string) {
  const bytes = readBytes(filePath);
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), colorType: bytes[25] };
}

test('the iOS icon has light, dark and tinted variants', () => {
  const variants = iosIcons.map(({ appearances }) => appearances?.[0].value ?? 'light');

  expect(variants).toEqual(['light', 'dark', 'tinted']);
});

test.each(iosIcons)('$filename is 1024 px square with no alpha channel', ({ filename }) => {
  expect(readPngHeader(`${IOS_ICON_SET}/${filename}`)).toEqual({
    width: 1024,
    height: 1024,
    colorType: PNG_COLOR_TYPE_RGB,
  });
});

test.each(['background', 'foreground', 'monochrome'])(
  'the Android adaptive icon has a vector %s layer',
  layer => {
    const adaptiveIcon = readXml(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`);
    const [reference] = findAttributes(adaptiveIcon, layer, 'android:drawable');

    const drawable = readXml(`${ANDROID_RESOURCES}/${reference?.replace('@', '')}.xml`);

    expect(drawable.documentElement.tagName).toBe('vector');
  }
);

test('the Android foreground has the paths of the SVG source', () => {
  const foreground = readXml(`${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`);
  const source = readXml('assets/icon/icon.svg');
  const collapseWhitespace = (pathData: string | null) => pathData?.replace(/\s+/g, ' ');

  expect(findAttributes(foreground, 'path', 'android:pathData').map(collapseWhitespace)).toEqual(
    findAttributes(source, 'path', 'd').map(collapseWhitespace)
  );
});
