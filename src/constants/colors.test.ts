import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { SUBJECT_STYLES } from './subjectStyles';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'surfaceMuted', 'primaryContainer', 'noticeContainer'],
  textSecondary: ['background', 'surface', 'surfaceMuted', 'primaryContainer'],
  accent: ['background', 'surface'],
  onPrimary: ['primary', 'primaryGradientEnd'],
  onPrimaryContainer: ['primaryContainer', 'surface'],
  onQuestion: ['question', 'questionControl'],
  onAction: ['action', 'actionGradientEnd'],
  onCorrectContainer: ['correctContainer', 'surface'],
  onWrongContainer: ['wrongContainer', 'surface'],
  onNoticeContainer: ['noticeContainer'],
  onCoral: ['activeFilter', 'streak'],
  trueMark: ['surface', 'noticeContainer'],
  falseMark: ['surface', 'noticeContainer'],
};
const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_scheme, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

describe.each(Object.entries(SUBJECT_STYLES))(
  'subject %s',
  (_subjectId, { color, onColor, tint }) => {
    test('has a text contrast of at least 4.5', () => {
      expect(calculateContrast(onColor, color)).toBeGreaterThanOrEqual(4.5);
    });

    test('has a chart colour with a contrast of at least 3 on the dark surface', () => {
      expect(calculateContrast(tint ?? color, DARK_COLORS.surface)).toBeGreaterThanOrEqual(3);
    });
  },
);
