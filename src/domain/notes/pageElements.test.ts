import * as fc from 'fast-check';
import range from 'lodash/range';
import {
  buildBlock,
  buildElements,
  buildStroke,
  buildTape,
  listStrokes,
} from '../../../test/noteFixtures';
import { mergeEdits } from './noteEdits';
import { applyEdit, EMPTY_ELEMENTS, findExceededLimit, invertEdit } from './pageElements';

const addStrokes = (added) => ({ added: { strokes: added } });
const removeStrokes = (removed) => ({ removed: { strokes: removed } });

test('the inverse of any erasure restores the strokes in their order', () => {
  const strokes = range(0, 400, 7).map((z) => buildStroke(z));
  const elements = applyEdit(EMPTY_ELEMENTS, addStrokes(strokes));
  fc.assert(
    fc.property(fc.shuffledSubarray(strokes), (erased) => {
      const erasedElements = applyEdit(elements, removeStrokes(erased));
      expect(listStrokes(erasedElements)).toEqual(
        strokes.filter((stroke) => !erased.includes(stroke)),
      );
      expect(applyEdit(erasedElements, invertEdit(removeStrokes(erased)))).toEqual(elements);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('scenario 13: a stroke added to 4,999 replaces only the last batch', () => {
  const elements = applyEdit(EMPTY_ELEMENTS, addStrokes(range(4999).map((z) => buildStroke(z))));
  const { batches, strokeCount } = applyEdit(elements, addStrokes([buildStroke(4999)]));
  expect(batches.filter((batch) => !elements.batches.includes(batch))).toEqual([batches.at(-1)]);
  expect(strokeCount).toBe(5000);
});

test('merged edits keep the last change of each record', () => {
  const [first, second] = [buildStroke(0), buildStroke(1)];
  const edits = [addStrokes([first, second]), removeStrokes([first, second]), addStrokes([second])];
  const noteEdits = edits.map((edit) => ({ pageEdits: [{ ...edit, pageId: 'page' }] }));
  expect([...mergeEdits(noteEdits).strokes]).toEqual([
    [first.id, null],
    [second.id, { pageId: 'page', item: second }],
  ]);
});

test.each([
  ['strokes', 5000, buildStroke],
  ['strokes', 100, (z) => ({ ...buildStroke(z), pointCount: 20_000 })],
  ['blocks', 200, buildBlock],
  ['tapes', 500, buildTape],
])('a page of %s is full at %d', (kind, maxCount, buildItem) => {
  const findLimit = (count) =>
    findExceededLimit(buildElements({ [kind]: range(count).map((z) => buildItem(z)) }));
  expect([findLimit(maxCount), findLimit(maxCount + 1)]).toEqual([null, kind]);
});
