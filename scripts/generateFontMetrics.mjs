// Writes assets/font-metrics.json: the characters of each bundled font, with their advance widths.
import { openSync } from 'fontkit';
import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';

const OUTPUT_PATH = 'assets/font-metrics.json';
const PRETENDARD = 'node_modules/pretendard/dist/public/static/Pretendard';
const JAKARTA = 'node_modules/@expo-google-fonts/plus-jakarta-sans';
// Latin, Greek, punctuation and symbols. Every Hangul syllable has the same width.
const MEASURED_RANGES = [
  [0x20, 0x17f],
  [0x391, 0x3c9],
  [0x2010, 0x22ff],
];

function measureCharacter(font, codePoint) {
  return Math.ceil((1000 * font.glyphForCodePoint(codePoint).advanceWidth) / font.unitsPerEm);
}

function describeFont(path) {
  const font = openSync(path);
  const codePoints = font.characterSet.filter((codePoint) =>
    MEASURED_RANGES.some(([first, last]) => codePoint >= first && codePoint <= last),
  );
  return {
    characters: String.fromCodePoint(...codePoints),
    widths: codePoints.map((codePoint) => measureCharacter(font, codePoint)),
  };
}

// Jua maps the syllables that it lacks to empty glyphs.
const jua = openSync('node_modules/@expo-google-fonts/jua/400Regular/Jua_400Regular.ttf');
const juaCodePoints = jua.characterSet.filter(
  (codePoint) => jua.glyphForCodePoint(codePoint).path.commands.length > 0 && codePoint > 0x20,
);

const metrics = {
  juaCharacters: String.fromCodePoint(...juaCodePoints),
  hangulWidth: measureCharacter(openSync(`${PRETENDARD}-Bold.otf`), '가'.codePointAt(0)),
  pretendard: {
    medium: describeFont(`${PRETENDARD}-Medium.otf`),
    bold: describeFont(`${PRETENDARD}-Bold.otf`),
  },
  jakarta: {
    medium: describeFont(`${JAKARTA}/500Medium/PlusJakartaSans_500Medium.ttf`),
    bold: describeFont(`${JAKARTA}/700Bold/PlusJakartaSans_700Bold.ttf`),
  },
};
const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
writeFileSync(OUTPUT_PATH, await format(JSON.stringify(metrics), options));
