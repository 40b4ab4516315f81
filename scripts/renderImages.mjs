// Renders assets/artwork/**/*.svg to assets/images/**/*.png.
// Arguments restrict the run to the given file names, without extension.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';

const SOURCE_DIRECTORY = 'assets/artwork';
const OUTPUT_DIRECTORY = 'assets/images';
// Store icons must be 1024 px wide; diagrams get about 3 px per dp on a phone.
const OUTPUT_WIDTH = 1024;

const fontPath = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf',
);
const requestedNames = process.argv.slice(2);

for (const relativePath of readdirSync(SOURCE_DIRECTORY, { recursive: true })) {
  const { dir, name, ext } = path.parse(relativePath);
  const isRequested = requestedNames.length === 0 || requestedNames.includes(name);
  if (ext !== '.svg' || !isRequested) continue;

  const renderer = new Resvg(readFileSync(path.join(SOURCE_DIRECTORY, relativePath)), {
    fitTo: { mode: 'width', value: OUTPUT_WIDTH },
    font: { fontFiles: [fontPath], loadSystemFonts: false },
  });
  const outputPath = path.join(OUTPUT_DIRECTORY, dir, `${name}.png`);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, renderer.render().asPng());
  console.log(outputPath);
}
