import { readFileSync } from 'node:fs';
import { loadContent } from '../../src/content/loadContent';

export const CONTENT = loadContent((path) =>
  JSON.parse(readFileSync(`assets/content/${path}.json`, 'utf8')),
);
