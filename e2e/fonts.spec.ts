// fontkit cannot run in Jest, where Expo replaces TextDecoder. These tests need no browser.
import { expect, test } from '@playwright/test';
import { openSync } from 'fontkit';
import { readdirSync, readFileSync } from 'node:fs';
import { selectTypeface, splitAtBorrowedPunctuation } from '../src/domain/fontSelection';
import { measureTextWidth } from '../src/domain/textMeasurement';
import { TRANSLATIONS } from '../src/localization/translate';

const PRETENDARD = 'node_modules/pretendard/dist/public/static/Pretendard';
const JAKARTA = 'node_modules/@expo-google-fonts/plus-jakarta-sans';
const FONTS = {
  jua: [openSync('node_modules/@expo-google-fonts/jua/400Regular/Jua_400Regular.ttf')],
  jakarta: [
    openSync(`${JAKARTA}/500Medium/PlusJakartaSans_500Medium.ttf`),
    openSync(`${JAKARTA}/700Bold/PlusJakartaSans_700Bold.ttf`),
  ],
  pretendard: [openSync(`${PRETENDARD}-Medium.otf`), openSync(`${PRETENDARD}-Bold.otf`)],
};

const contentTexts = readdirSync('assets/content', { recursive: true })
  .filter((path) => path.endsWith('.json'))
  .map((path) => readFileSync(`assets/content/${path}`, 'utf8'));
const CHARACTERS = [...new Set(contentTexts.join('') + JSON.stringify(TRANSLATIONS))].filter(
  (character) => character.trim() !== '',
);

function canDraw(font, character) {
  const glyph = font.glyphForCodePoint(character.codePointAt(0));
  return glyph.id !== 0 && glyph.path.commands.length > 0;
}

function listFonts(typeface, character) {
  const isBorrowed = typeface === 'jua' && splitAtBorrowedPunctuation(character).length > 1;
  return FONTS[isBorrowed ? 'pretendard' : typeface];
}

for (const role of ['heading', 'body']) {
  for (const language of ['ko', 'en']) {
    test(`the ${role} font in ${language} draws every character of the content and the interface`, () => {
      const isDrawn = (character) =>
        listFonts(selectTypeface(role, language, character), character).every((font) =>
          canDraw(font, character),
        );
      expect(CHARACTERS.filter((character) => !isDrawn(character))).toEqual([]);
    });
  }
}

for (const text of ['상악 제1대구치의 근심설측교두', 'Type IV 초경석고 0.10%']) {
  test(`the measured width of ${text} is at most 3% above that of the shaped text`, () => {
    const [font] = FONTS.pretendard;
    const shapedWidth = (16 * font.layout(text).advanceWidth) / font.unitsPerEm;
    const ratio = measureTextWidth(text, 16, 'medium') / shapedWidth;
    expect(ratio).toBeGreaterThanOrEqual(1);
    expect(ratio).toBeLessThan(1.03);
  });
}
