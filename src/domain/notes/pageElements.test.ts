import * as fc from 'fast-check';
import range from 'lodash/range';
import { buildStroke, listStrokes } from '../../../test/noteFixtures';
import { applyEdit, EMPTY_ELEMENTS, invertEdit, mergeEdits } from './pageElements';

const addStrokes = (added) => ({ strokes: { removed: [], added } });
const removeStrokes = (removed) => ({ strokes: { removed, added: [] } });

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
  expect([...mergeEdits(edits).strokes]).toEqual([
    [first.id, null],
    [second.id, second],
  ]);
});
