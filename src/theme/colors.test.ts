import { PILE_COLORS } from '../piles/colors';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['background', 'surface', 'surfacePressed'];
const TINTED_SURFACES = ['accentSurface', 'warningSurface', 'dangerSurface'];

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s theme', (_, colors) => {
  test.each(['text', 'textMuted', 'accent', 'danger', 'warning'])(
    '%s has a contrast of 4.5 on every surface',
    name => {
      for (const surface of [...SURFACES, ...TINTED_SURFACES]) {
        expect(calculateContrast(colors[name], colors[surface])).toBeGreaterThanOrEqual(4.5);
      }
    }
  );

  test('every pile color has a contrast of 3 on a card', () => {
    const contrasts = PILE_COLORS.map(color => calculateContrast(color, colors.surface));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
  });
});
