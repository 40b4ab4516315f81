const [QUOTE, BACKSLASH, COMMA, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] = Array.from(
  '"\\,{}[]',
  (character) => character.charCodeAt(0),
);

/** Bounds the memory used on a file that is not a backup. A backup's rows are far shorter. */
const MAX_PENDING_BYTE_COUNT = 8_000_000;

export type JsonMember = [name: string, value: unknown];

export interface JsonMemberParser {
  /** Yields the members that `chunk` completes. An array is yielded as consecutive slices. */
  parseChunk(chunk: Uint8Array): Generator<JsonMember>;
  /** True when the bytes so far close every brace and bracket that they open. */
  isBalanced(): boolean;
  /** Returns the last member. Call it after the last chunk. */
  parseRemainder(): JsonMember[];
}

function concatenateBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/**
 * Parses a UTF-8 JSON object in chunks, so that no step holds or parses the whole text. It only
 * finds the commas between members and between array elements; `JSON.parse` checks the syntax of
 * the segments between them. Invalid input throws a SyntaxError or, for the encoding, a TypeError.
 */
export function createJsonMemberParser(): JsonMemberParser {
  // The decoder also removes a byte order mark.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let depth = 0;
  let isInString = false;
  let isEscaped = false;
  let isInArrayMember = false;
  /** The bytes since the last segment, and the text that reopens the containers around them. */
  let pendingBytes: Uint8Array = new Uint8Array();
  let prefix = '';

  /** Returns the index of each comma after a member, and of the last one in an unclosed array. */
  function findSeparators(chunk: Uint8Array) {
    const memberEnds: number[] = [];
    let elementEnd: number | null = null;
    for (let index = 0; index < chunk.length; index += 1) {
      const byte = chunk[index];
      if (isEscaped) {
        isEscaped = false;
      } else if (byte === QUOTE) {
        isInString = !isInString;
      } else if (isInString) {
        isEscaped = byte === BACKSLASH;
      } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
        depth += 1;
        if (depth === 2) isInArrayMember = byte === OPEN_BRACKET;
      } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
        depth -= 1;
      } else if (byte === COMMA && depth === 1) {
        memberEnds.push(index);
        elementEnd = null;
      } else if (byte === COMMA && depth === 2 && isInArrayMember) {
        elementEnd = index;
      }
    }
    return { memberEnds, elementEnd };
  }

  function parseSegment(lastBytes: Uint8Array, suffix: string): JsonMember[] {
    const text = decoder.decode(concatenateBytes(pendingBytes, lastBytes));
    pendingBytes = new Uint8Array();
    return Object.entries(JSON.parse(prefix + text + suffix));
  }

  return {
    *parseChunk(chunk) {
      const { memberEnds, elementEnd } = findSeparators(chunk);
      let start = 0;
      for (const end of memberEnds) {
        yield* parseSegment(chunk.subarray(start, end), '}');
        prefix = '{';
        start = end + 1;
      }
      if (elementEnd !== null) {
        for (const [name, elements] of parseSegment(chunk.subarray(start, elementEnd), ']}')) {
          prefix = `{${JSON.stringify(name)}:[`;
          yield [name, elements];
        }
        start = elementEnd + 1;
      }
      pendingBytes = concatenateBytes(pendingBytes, chunk.subarray(start));
      if (pendingBytes.length > MAX_PENDING_BYTE_COUNT) {
        throw new SyntaxError(`A JSON value is longer than ${MAX_PENDING_BYTE_COUNT} bytes`);
      }
    },
    isBalanced: () => depth <= 0,
    parseRemainder: () => parseSegment(new Uint8Array(), ''),
  };
}
