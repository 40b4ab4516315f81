const INK = '#111827';
const WHITE = '#FFFFFF';

/** Each `on…` colour is the text colour for the background of the same name. */
export const LIGHT_COLORS = {
  background: '#A8D8E6',
  surface: WHITE,
  surfaceMuted: '#F3F4F6',
  border: '#E5E7EB',
  scrim: 'rgba(17, 24, 39, 0.55)',
  text: INK,
  textSecondary: '#374151',
  /** Links and icons on a surface. */
  accent: '#4C3FB5',
  primary: '#5F4FCF',
  primaryGradientEnd: '#6C5CE7',
  onPrimary: WHITE,
  primaryContainer: '#EEECFF',
  onPrimaryContainer: '#4C3FB5',
  question: '#6C5CE7',
  questionControl: '#5545C8',
  onQuestion: WHITE,
  action: '#FFD93D',
  actionGradientEnd: '#FFE66D',
  onAction: INK,
  correctContainer: '#D1FAE5',
  correctBorder: '#00D68F',
  onCorrectContainer: '#065F46',
  wrongContainer: '#FFE4E4',
  wrongBorder: '#FF7675',
  onWrongContainer: '#991B1B',
  noticeContainer: '#FFF4C2',
  onNoticeContainer: '#713F12',
  activeFilter: '#FF7675',
  streak: '#FF8E8E',
  /** Text on `activeFilter` and `streak`. */
  onEmphasis: INK,
  progress: '#00CEC9',
  trueMark: '#3742FA',
  falseMark: '#702963',
  /** Covers text in recall mode. */
  recallMask: '#D9D4FF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#14172B',
  surface: '#232842',
  surfaceMuted: '#30365A',
  border: '#3C4368',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F3F4F6',
  textSecondary: '#B4BAD0',
  accent: '#A29BFE',
  primaryContainer: '#37346E',
  onPrimaryContainer: '#D3CFFF',
  question: '#3B3190',
  questionControl: '#5347B8',
  correctContainer: '#0F3D33',
  onCorrectContainer: '#8CF0C8',
  wrongContainer: '#4C2130',
  onWrongContainer: '#FFB8B8',
  noticeContainer: '#433818',
  onNoticeContainer: '#FFE89A',
  trueMark: '#8F9BFF',
  falseMark: '#FF9CC2',
  recallMask: '#554FA3',
};
