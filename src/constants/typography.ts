import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  heading: 'Jua_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.heading, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILIES.heading, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.heading, fontSize: 18, lineHeight: 24 },
  stem: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 27 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 24 },
  bodyBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 21 },
  smallBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 18 },
  captionBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
