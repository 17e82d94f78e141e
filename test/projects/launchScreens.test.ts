import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { findElements, readJson, readXml } from './projectFiles';

const THEME_BACKGROUNDS = [LIGHT_COLORS.background, DARK_COLORS.background];

test("Android's launch backgrounds are the theme's", () => {
  const backgrounds = ['values', 'values-night'].map(
    directory =>
      findElements(readXml(`android/app/src/main/res/${directory}/colors.xml`), 'color').find(
        color => color.getAttribute('name') === 'background'
      ).textContent
  );

  expect(backgrounds).toEqual(THEME_BACKGROUNDS);
});

test("iOS's launch backgrounds are the theme's", () => {
  const { colors } = readJson('ios/Saypile/Images.xcassets/Background.colorset/Contents.json');
  const backgrounds = colors
    .map(({ color }) => color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));

  expect(backgrounds).toEqual(THEME_BACKGROUNDS);
});
