import * as fc from 'fast-check';
import { createJsonMemberParser } from './jsonMemberParser';

/** Parses `text` in chunks of `chunkSize` bytes, and joins the slices of each array. */
function parseInChunks(text, chunkSize) {
  const bytes = Buffer.from(text);
  const parser = createJsonMemberParser();
  const members = [];
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    members.push(...parser.parseChunk(bytes.subarray(offset, offset + chunkSize)));
  }
  const values = new Map();
  for (const [name, value] of [...members, ...parser.parseRemainder()]) {
    values.set(name, values.has(name) ? [...values.get(name), ...value] : value);
  }
  return Object.fromEntries(values);
}

const syntaxLikeText = fc.string({ unit: fc.constantFrom(...'"\\,:{}[] \n석🦷a') });
const jsonValue = fc.oneof(syntaxLikeText, fc.jsonValue({ maxDepth: 3 }));

test('agrees with JSON.parse for any object, indentation and chunk size', () => {
  fc.assert(
    fc.property(
      fc.dictionary(syntaxLikeText, fc.oneof(jsonValue, fc.array(jsonValue))),
      fc.constantFrom('', '  ', '\t'),
      fc.integer({ min: 1, max: 64 }),
      (object, indentation, chunkSize) => {
        const text = JSON.stringify(object, null, indentation);
        expect(parseInChunks(text, chunkSize)).toEqual(JSON.parse(text));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('yields the complete elements of an array that is still open', () => {
  const members = createJsonMemberParser().parseChunk(Buffer.from('{"rows":[{"a":1},{"a":2},{"a"'));
  expect([...members]).toEqual([['rows', [{ a: 1 }, { a: 2 }]]]);
});

test('throws on text after the object', () => {
  expect(() => parseInChunks('{"a":1} {"b":2}', 4)).toThrow(SyntaxError);
});

test('throws on a value that exceeds the buffer limit', () => {
  expect(() => parseInChunks(`{"a":"${'x'.repeat(9_000_000)}"}`, 3_000_000)).toThrow(/longer than/);
});
