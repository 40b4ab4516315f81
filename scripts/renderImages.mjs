// Renders assets/artwork/*.svg to assets/images/*.png.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';

const SOURCE_DIRECTORY = 'assets/artwork';
const OUTPUT_DIRECTORY = 'assets/images';
// Store icons must be 1024 px wide.
const OUTPUT_WIDTH = 1024;

for (const fileName of readdirSync(SOURCE_DIRECTORY)) {
  const { name, ext } = path.parse(fileName);
  if (ext !== '.svg') continue;

  const renderer = new Resvg(readFileSync(path.join(SOURCE_DIRECTORY, fileName)), {
    fitTo: { mode: 'width', value: OUTPUT_WIDTH },
  });
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  writeFileSync(outputPath, renderer.render().asPng());
  console.log(outputPath);
}
