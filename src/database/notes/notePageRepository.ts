import type { InsertedBlock, Stroke } from '../../domain/notes/noteModels';
import {
  applyEdit,
  EMPTY_ELEMENTS,
  type PageChanges,
  type PageElements,
} from '../../domain/notes/pageElements';
import { attachBounds } from '../../domain/notes/strokeGeometry';
import type { SqlConnection } from '../../services/services';

// Bounds the JSON that is parsed between two frames.
const ROWS_PER_QUERY = 200;

type StrokeRow = Omit<Stroke, 'points'> & { rowid: number; points: string };

function parseStroke({ id, tool, color, width, z, points }: StrokeRow) {
  return attachBounds({ id, tool, color, width, z, points: JSON.parse(points) as number[] });
}

function listStrokeRows(sql: SqlConnection, pageId: string, previousRow: StrokeRow | undefined) {
  return sql.getAllAsync<StrokeRow>(
    `SELECT rowid, id, tool, color, width, z, points FROM strokes
     WHERE pageId = ? AND (z, rowid) > (?, ?) ORDER BY z, rowid LIMIT ${ROWS_PER_QUERY}`,
    [pageId, previousRow?.z ?? Number.MIN_SAFE_INTEGER, previousRow?.rowid ?? 0],
  );
}

export async function readPageElements(sql: SqlConnection, pageId: string): Promise<PageElements> {
  const blocks = await sql.getAllAsync<InsertedBlock>(
    'SELECT id, kind, refId, x, y, w, h, z FROM insertedBlocks WHERE pageId = ? ORDER BY z',
    [pageId],
  );
  let elements: PageElements = { ...EMPTY_ELEMENTS, blocks };
  let rows: StrokeRow[] = [];
  do {
    rows = await listStrokeRows(sql, pageId, rows.at(-1));
    elements = applyEdit(elements, { strokes: { removed: [], added: rows.map(parseStroke) } });
  } while (rows.length === ROWS_PER_QUERY);
  return elements;
}

function upsertStroke(sql: SqlConnection, pageId: string, stroke: Stroke) {
  const { id, tool, color, width, z, points } = stroke;
  return sql.runAsync(
    `INSERT OR REPLACE INTO strokes (id, pageId, tool, color, width, z, points)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, pageId, tool, color, width, z, JSON.stringify(points)],
  );
}

function upsertBlock(sql: SqlConnection, pageId: string, block: InsertedBlock) {
  const { id, kind, refId, x, y, w, h, z } = block;
  return sql.runAsync(
    `INSERT OR REPLACE INTO insertedBlocks (id, pageId, kind, refId, x, y, w, h, z)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, pageId, kind, refId, x, y, w, h, z],
  );
}

export async function writePageChanges(
  sql: SqlConnection,
  pageId: string,
  { strokes, blocks }: PageChanges,
): Promise<void> {
  for (const [id, stroke] of strokes) {
    if (stroke) await upsertStroke(sql, pageId, stroke);
    else await sql.runAsync('DELETE FROM strokes WHERE id = ?', [id]);
  }
  for (const [id, block] of blocks) {
    if (block) await upsertBlock(sql, pageId, block);
    else await sql.runAsync('DELETE FROM insertedBlocks WHERE id = ?', [id]);
  }
}
