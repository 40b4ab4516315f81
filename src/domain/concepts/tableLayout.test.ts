import { estimateColumnWidths } from './tableLayout';

function estimateColumn(header, ...cells) {
  const rows = cells.map((cell) => [cell]);
  return estimateColumnWidths({ caption: 'Caption', headers: [header], rows })[0];
}

test('minWidth is the width of the longest word of the header and the cells', () => {
  expect(estimateColumn('Type', 'a hemihydrate mix', 'wax').minWidth).toBe(
    estimateColumn('hemihydrate').maxWidth,
  );
});

test('minWidth allows a line break after a hyphen', () => {
  expect(estimateColumn('high-expansion').minWidth).toBe(estimateColumn('expansion').maxWidth);
});

test('a Hangul syllable is wider than a Latin letter', () => {
  expect(estimateColumn('경석고').minWidth).toBeGreaterThan(estimateColumn('abc').minWidth);
});
