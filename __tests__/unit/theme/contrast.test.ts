import { COLORS, HUES } from '../../../src/constants/theme';

function calculateLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const [darker, lighter] = colors.map(calculateLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'success', 'danger'].flatMap((ink) =>
    ['background', 'surface', 'sheet'].map((ground) => [ink, ground]),
  ),
  ['onAccent', 'accent'],
  ['accent', 'accentFill'],
  ['danger', 'dangerFill'],
  ['onWarning', 'warning'],
];

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  const colors = COLORS[scheme];

  it('gives each text colour a contrast of 4.5 on its grounds', () => {
    expect(
      TEXT_PAIRS.filter(([ink, ground]) => calculateContrast(colors[ink], colors[ground]) < 4.5),
    ).toEqual([]);
  });

  it("gives each hue's ink a contrast of 4.5 on a surface", () => {
    expect(
      Object.keys(HUES).filter(
        (name) => calculateContrast(HUES[name].ink[scheme], colors.surface) < 4.5,
      ),
    ).toEqual([]);
  });
});
