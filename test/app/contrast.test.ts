import {COLORS} from '@styles/tokens';

const BACKGROUNDS = ['background', 'surface', 'raised', 'sheet'];
const TONES = ['brand', 'danger', 'warning', 'success', 'info'];
const TEXT_PAIRS = [
  ...['foreground', 'muted', ...TONES].flatMap(text =>
    BACKGROUNDS.map(background => [text, background]),
  ),
  ...TONES.flatMap(tone =>
    [tone, 'foreground', 'muted'].map(text => [text, `${tone}Tint`]),
  ),
  ...['brandFill', 'dangerFill', 'successFill'].map(fill => ['onFill', fill]),
  ['inverse', 'foreground'],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])(
  'all text colors of the %s theme meet WCAG AA',
  theme => {
    const failingPairs = TEXT_PAIRS.filter(
      pair => getContrastRatio(pair.map(name => COLORS[theme][name])) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
