// Prints the size of each Hermes bundle in dist/, and fails if one contains development code.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|benchmarks|scripts)\/|^\/src\/.*\.test\./;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The source map of ${bundle} does not list /src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundle} contains development code: ${developmentSources.join(', ')}`);
  }
  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules`);
}
