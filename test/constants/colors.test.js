import { THEME_COLORS, toVariableName } from '../../src/constants/colors';

const PAGE = ['page', 'pageEnd'];
const SKY = ['sky', 'skyEnd', 'bloom', 'bloomEnd'];
const TINTS = ['accentTint', 'warningTint', 'dangerTint', 'waterTint'];

// For each colour, the backgrounds on which a component draws it.
const TEXT_BACKGROUNDS = {
  primary: [...PAGE, ...SKY, ...TINTS, 'card', 'muted'],
  secondary: [...PAGE, 'card', 'muted', 'accentTint'],
  accent: [...PAGE, 'card', 'accentTint', 'warningTint'],
  onAccent: ['accent', 'water'],
  danger: [...PAGE, 'card', 'dangerTint'],
  warning: ['warningTint'],
};
const GRAPHIC_BACKGROUNDS = {
  outline: ['card', ...PAGE],
  accent: ['divider', 'muted'],
  flame: ['card'],
  water: ['card', 'waterTint'],
};

const listPairs = backgroundsByToken =>
  Object.entries(backgroundsByToken).flatMap(([token, backgrounds]) =>
    backgrounds.map(background => [token, background]),
  );

/** The WCAG 2 relative luminance of a '#RRGGBB' colour. */
const calculateLuminance = color => {
  const [red, green, blue] = color.match(/\w\w/g).map(hexByte => {
    const value = parseInt(hexByte, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (foreground, background) => {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test('calculateContrast returns the published 4.54 for #767676 on white', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'])('the %s theme', theme => {
  const colors = THEME_COLORS[theme];

  test.each(listPairs(TEXT_BACKGROUNDS))(
    'holds %s text on %s to 4.5:1',
    (token, background) => {
      const contrast = calculateContrast(colors[token], colors[background]);

      expect(contrast).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(listPairs(GRAPHIC_BACKGROUNDS))(
    'holds %s graphics on %s to 3:1',
    (token, background) => {
      const contrast = calculateContrast(colors[token], colors[background]);

      expect(contrast).toBeGreaterThanOrEqual(3);
    },
  );
});

test('both themes define the same tokens', () => {
  const { light, dark } = THEME_COLORS;

  expect(Object.keys(dark)).toEqual(Object.keys(light));
});

test('toVariableName converts a token to a CSS variable', () => {
  expect(toVariableName('onAccent')).toBe('--on-accent');
});
