export const FONT_FAMILIES = {
  jua: { medium: 'Jua_400Regular', bold: 'Jua_400Regular' },
  jakarta: { medium: 'PlusJakartaSans_500Medium', bold: 'PlusJakartaSans_700Bold' },
  pretendard: { medium: 'Pretendard-Medium', bold: 'Pretendard-Bold' },
} as const;

/** AppText selects the typeface from a style's role, the language and the text. */
export const TEXT_STYLES = {
  display: { role: 'heading', weight: 'bold', fontSize: 30, lineHeight: 38 },
  title: { role: 'heading', weight: 'bold', fontSize: 22, lineHeight: 28 },
  heading: { role: 'heading', weight: 'bold', fontSize: 18, lineHeight: 24 },
  stem: { role: 'body', weight: 'bold', fontSize: 18, lineHeight: 27 },
  body: { role: 'body', weight: 'medium', fontSize: 16, lineHeight: 24 },
  bodyBold: { role: 'body', weight: 'bold', fontSize: 16, lineHeight: 24 },
  small: { role: 'body', weight: 'medium', fontSize: 14, lineHeight: 21 },
  smallBold: { role: 'body', weight: 'bold', fontSize: 14, lineHeight: 21 },
  caption: { role: 'body', weight: 'medium', fontSize: 12, lineHeight: 18 },
  captionBold: { role: 'body', weight: 'bold', fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The style of `variant` for a text that a library draws. Pretendard has every character. */
export function getLibraryTextStyle(variant: TextVariant) {
  const { weight, fontSize, lineHeight } = TEXT_STYLES[variant];
  return { fontFamily: FONT_FAMILIES.pretendard[weight], fontSize, lineHeight };
}
