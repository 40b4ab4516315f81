import { attachBounds } from '../src/domain/notes/strokeGeometry';

export const NOTE_SETTINGS = { title: 'Gypsum', paper: 'grid', background: 'cream' };
export const CARD_REFERENCE = { kind: 'concept', refId: 'c-dm-0001' };

/** Returns the fields of a horizontal line from x = 100 to x = 500. */
export function buildLine(y = 100) {
  return { tool: 'pen', color: '#111827', width: 4, points: [100, y, 0.5, 500, y, 0.5] };
}

export function buildStroke(z, fields = {}) {
  return attachBounds({ ...buildLine(), id: `stroke-${z}`, z, ...fields });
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
