import { applyEdit, EMPTY_ELEMENTS } from '../src/domain/notes/pageElements';
import { createStroke } from '../src/domain/notes/strokes';

export const NOTE_SETTINGS = { title: 'Gypsum', paper: 'grid', background: 'cream' };
export const CARD_REFERENCE = { kind: 'concept', refId: 'c-dm-0001' };

/** Returns the fields of a horizontal line from x = 100 to x = 500. */
export function buildLine(y = 100) {
  return { tool: 'pen', color: '#111827', width: 4, points: [100, y, 0.5, 500, y, 0.5] };
}

export function buildStroke(z, fields = {}) {
  return createStroke({ ...buildLine(), id: `stroke-${z}`, z, ...fields });
}

/** Returns a block without content, 744 wide and 200 high, at the page's top left margin. */
export function buildBlock(z, fields = {}) {
  const drawing = { width: 744, height: 200, lines: [], cells: [], figures: [] };
  return {
    ...CARD_REFERENCE,
    id: `block-${z}`,
    z,
    x: 48,
    y: 48,
    w: 744,
    h: 200,
    drawing,
    ...fields,
  };
}

export function buildTape(z, fields = {}) {
  return { id: `tape-${z}`, z, x: 100, y: 100, w: 100, h: 28, ...fields };
}

export function buildElements(items) {
  return applyEdit(EMPTY_ELEMENTS, { added: items });
}

export function listStrokes(elements) {
  return elements.batches.flatMap((batch) => batch.strokes);
}

/** Stores the note "note-1", titled "Stored", with `strokeCount` strokes and no thumbnail. */
export function seedNote(databaseFile, strokeCount = 0) {
  databaseFile.execute(`
    INSERT INTO notes VALUES ('note-1', 'Stored', 'lined', 'white', 0, 0, NULL);
    INSERT INTO notePages VALUES ('note-1', 'note-1', 0);
    WITH RECURSIVE numbers(z) AS (SELECT 0 UNION ALL SELECT z + 1 FROM numbers LIMIT ${strokeCount})
    INSERT INTO strokes (id, pageId, tool, color, width, z, points)
    SELECT 'stroke-' || z, 'note-1', 'pen', '#111827', 4, z, '[100,100,0.5]' FROM numbers`);
}

/** Gives "note-1" `pageCount` pages. Each further page is "page-N" and has one stroke at x = N. */
export function seedPages(databaseFile, pageCount) {
  databaseFile.execute(`
    WITH RECURSIVE numbers(n) AS (SELECT 2 UNION ALL SELECT n + 1 FROM numbers LIMIT ${pageCount - 1})
    INSERT INTO notePages SELECT 'page-' || n, 'note-1', n - 1 FROM numbers;
    INSERT INTO strokes (id, pageId, tool, color, width, z, points)
    SELECT id || '-stroke', id, 'pen', '#111827', 4, 0, json_array(position + 1, 100, 0.5)
    FROM notePages WHERE position > 0`);
}
