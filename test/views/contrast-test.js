import {hues, palettes} from '../../src/assets/palette';

// As WCAG 2 defines them.
const luminance = hex => {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (...colours) => {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

const PAGE = ['background', 'surface'];
const GROUNDS_OF_TEXT = {
  text: [...PAGE, 'sunken'],
  muted: [...PAGE, 'sunken'],
  accent: PAGE,
  success: PAGE,
  danger: [...PAGE, 'dangerFill'],
  stealth: ['onPrimary'],
  tagText: ['tagFill'],
  noticeText: ['noticeFill'],
  onPrimary: [
    'primary',
    'header',
    'stealth',
    'toast',
    'excellent',
    'strong',
    'good',
    ...Object.keys(hues),
  ],
};

const pairs = Object.entries(GROUNDS_OF_TEXT).flatMap(([text, grounds]) =>
  grounds.map(ground => [text, ground]),
);

describe.each(Object.entries(palettes))('the %s theme', (_, palette) => {
  it.each(pairs)('%s text on %s meets WCAG AA', (text, ground) => {
    expect(
      contrast(palette[text], palette[ground] ?? hues[ground]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(PAGE)("a field's outline on %s meets WCAG AA", ground => {
    expect(contrast(palette.outline, palette[ground])).toBeGreaterThanOrEqual(
      3,
    );
  });
});
