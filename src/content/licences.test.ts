import { spawnSync } from 'node:child_process';
import { dependencies } from '../../package.json';
import { readLicences, splitParagraphs } from './licences';

test('assets/licences.json matches the installed packages', () => {
  const result = spawnSync(process.execPath, ['scripts/generateLicences.mjs', '--check']);
  expect({ status: result.status, stderr: String(result.stderr) }).toEqual({
    status: 0,
    stderr: '',
  });
});

test('lists every direct dependency', () => {
  const names = readLicences().packages.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

test.each(['Jua', 'Plus Jakarta Sans', 'Font Awesome 6 Free'])(
  'gives %s its own copyright line and the Open Font License',
  (fontName) => {
    const { text } = readLicences().fonts.find(({ name }) => name === fontName);
    expect(text.split('\n')[0]).toMatch(new RegExp(`^Copyright .*${fontName.split(' ')[0]}`));
    expect(text).toContain('SIL OPEN FONT LICENSE Version 1.1');
  },
);

test('splitParagraphs joins wrapped lines', () => {
  expect(splitParagraphs('One\n  two.\n \nThree.')).toEqual(['One two.', 'Three.']);
});

test('splitParagraphs treats a rule of dashes as a paragraph break', () => {
  expect(splitParagraphs('-----\nTitle\n-----\nText')).toEqual(['Title', 'Text']);
});
