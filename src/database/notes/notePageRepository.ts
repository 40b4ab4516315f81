import type { BlockDrawing } from '../../domain/notes/blockDrawing';
import type { InkPath } from '../../domain/notes/inkDescription';
import type { InsertedBlock, Stroke, Tape } from '../../domain/notes/noteModels';
import { createStroke } from '../../domain/notes/strokes';
import type { SqlConnection } from '../../services/services';

// These bound the work between two frames. Calculating a path costs far more than reading one.
const CALCULATED_ROWS_PER_QUERY = 250;
const STORED_ROWS_PER_QUERY = 1600;

/** `drawing` is null in a block of schema version 1 that has not been upgraded. */
export type StoredBlock = Omit<InsertedBlock, 'drawing'> & { drawing: BlockDrawing | null };

type StrokeRow = Pick<Stroke, 'id' | 'tool' | 'color' | 'width' | 'z' | 'pointsJson'> & {
  rowid: number;
} & ({ metrics: null } | { metrics: string; path: string; miniaturePath: string });

type StrokeMetrics = [left: number, top: number, right: number, bottom: number, pointCount: number];

export function encodeMetrics({ bounds, pointCount }: Stroke): string {
  const { left, top, right, bottom } = bounds;
  return JSON.stringify([left, top, right, bottom, pointCount] satisfies StrokeMetrics);
}

function parseStroke(row: StrokeRow): Stroke {
  if (row.metrics === null) {
    return createStroke({ ...row, points: JSON.parse(row.pointsJson) as number[] });
  }
  const { id, z, tool, color, width, pointsJson, path, miniaturePath } = row;
  const [left, top, right, bottom, pointCount] = JSON.parse(row.metrics) as StrokeMetrics;
  const bounds = { left, top, right, bottom };
  return { id, z, tool, color, width, pointsJson, pointCount, bounds, path, miniaturePath };
}

export async function listPageIds(sql: SqlConnection, noteId: string): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    'SELECT id FROM notePages WHERE noteId = ? ORDER BY position, rowid',
    [noteId],
  );
  return rows.map(({ id }) => id);
}

/** Returns the strokes in order, and among them those whose paths were not yet stored. */
export async function listStrokes(sql: SqlConnection, pageId: string) {
  const strokes: Stroke[] = [];
  const derivedStrokes: Stroke[] = [];
  let rows: StrokeRow[] = [];
  let rowLimit = 0;
  do {
    const arePathsStored = strokes.length > 0 && derivedStrokes.length === 0;
    rowLimit = arePathsStored ? STORED_ROWS_PER_QUERY : CALCULATED_ROWS_PER_QUERY;
    const previousRow = rows.at(-1);
    rows = await sql.getAllAsync<StrokeRow>(
      `SELECT rowid, id, tool, color, width, z, metrics, miniaturePath, path, points AS pointsJson
       FROM strokes WHERE pageId = ? AND (z, rowid) > (?, ?)
       ORDER BY z, rowid LIMIT ?`,
      [pageId, previousRow?.z ?? Number.MIN_SAFE_INTEGER, previousRow?.rowid ?? 0, rowLimit],
    );
    for (const row of rows) {
      const stroke = parseStroke(row);
      strokes.push(stroke);
      if (row.metrics === null) derivedStrokes.push(stroke);
    }
  } while (rows.length === rowLimit);
  return { strokes, derivedStrokes };
}

/** Returns one path per style without reading a point, or null if some paths are not yet stored. */
export async function listMiniatureInk(
  sql: SqlConnection,
  pageId: string,
): Promise<InkPath[] | null> {
  const rows = await sql.getAllAsync<InkPath & { isComplete: number }>(
    `SELECT tool, color, width, group_concat(miniaturePath, '') AS path,
            count(*) = count(miniaturePath) AS isComplete
     FROM strokes WHERE pageId = ? GROUP BY tool, color, width`,
    [pageId],
  );
  return rows.every((row) => row.isComplete) ? rows : null;
}

export async function listBlocks(sql: SqlConnection, pageId: string): Promise<StoredBlock[]> {
  const rows = await sql.getAllAsync<Omit<StoredBlock, 'drawing'> & { drawing: string | null }>(
    'SELECT id, kind, refId, x, y, w, h, z, drawing FROM insertedBlocks WHERE pageId = ? ORDER BY z',
    [pageId],
  );
  return rows.map((row) => ({
    ...row,
    drawing: row.drawing === null ? null : (JSON.parse(row.drawing) as BlockDrawing),
  }));
}

export function listTapes(sql: SqlConnection, pageId: string): Promise<Tape[]> {
  return sql.getAllAsync('SELECT id, x, y, w, h, z FROM tapes WHERE pageId = ? ORDER BY z', [
    pageId,
  ]);
}
