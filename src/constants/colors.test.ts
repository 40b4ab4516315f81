import { calculateContrast } from '../../test/contrast';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { SUBJECT_STYLES } from './subjectStyles';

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
  onEmphasis: ['activeFilter', 'streak'],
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
