import * as fc from 'fast-check';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { createSeededRandom } from '../../dev/seededRandom';
import { sampleWithoutRepetition } from './sampling';

test('returns min(length, pool size) distinct elements of the pool', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer()),
      fc.nat(20),
      fc.integer({ min: 1, max: 1e9 }),
      (pool, length, seed) => {
        const sample = sampleWithoutRepetition(pool, length, createSeededRandom(seed));
        expect(new Set(sample).size).toBe(Math.min(length, pool.length));
        expect(pool).toEqual(expect.arrayContaining(sample));
      },
    ),
    { seed: 1 },
  );
});

test('returns the whole pool for length "all"', () => {
  expect(sampleWithoutRepetition([1, 2, 3], 'all', createSeededRandom(1)).sort()).toEqual([
    1, 2, 3,
  ]);
});

test('draws every ordered pair about equally often', () => {
  const random = createSeededRandom(1);
  const counts = Object.values(
    countBy(times(6000, () => sampleWithoutRepetition([1, 2, 3], 2, random))),
  );
  expect(counts.map((count) => Math.round(count / 250))).toEqual([4, 4, 4, 4, 4, 4]);
});
