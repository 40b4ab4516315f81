import chunk from 'lodash/chunk';
import type { ItemChanges, NoteChanges } from '../../domain/notes/noteEdits';
import type { InsertedBlock, Stroke } from '../../domain/notes/noteModels';
import type { SqlConnection } from '../../services/services';
import { insertRows, type TableRow } from '../bulkRepository';
import type { UserTable } from '../userTables';
import { encodeMetrics } from './notePageRepository';

const STROKES_PER_UPDATE = 250;

function toStrokeRow(stroke: Stroke): TableRow {
  const { id, tool, color, width, z, pointsJson: points, path, miniaturePath } = stroke;
  return { id, tool, color, width, z, points, path, miniaturePath, metrics: encodeMetrics(stroke) };
}

function toBlockRow({ id, kind, refId, x, y, w, h, z, drawing }: InsertedBlock): TableRow {
  return { id, kind, refId, x, y, w, h, z, drawing: JSON.stringify(drawing) };
}

async function writePageIds(sql: SqlConnection, noteId: string, pageIds: readonly string[]) {
  const parameters = [noteId, JSON.stringify(pageIds)];
  await sql.runAsync(
    'DELETE FROM notePages WHERE noteId = ? AND id NOT IN (SELECT value FROM json_each(?))',
    parameters,
  );
  // INSERT OR REPLACE would delete a page's row, and its items with it.
  await sql.runAsync(
    `INSERT INTO notePages (id, noteId, position) SELECT value, ?, key FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET position = excluded.position`,
    parameters,
  );
}

async function writeItems<Item>(
  sql: SqlConnection,
  table: UserTable,
  changes: ItemChanges<Item>,
  toRow: (item: Item) => TableRow,
) {
  if (changes.size === 0) return;
  await sql.runAsync(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify([...changes.keys()]),
  ]);
  const rows = [...changes.values()].flatMap((change) =>
    change ? [{ ...toRow(change.item), pageId: change.pageId }] : [],
  );
  await insertRows(sql, table, rows);
}

export async function writeNoteChanges(
  sql: SqlConnection,
  noteId: string,
  { pageIds, strokes, blocks, tapes }: NoteChanges,
): Promise<void> {
  if (pageIds) await writePageIds(sql, noteId, pageIds);
  await writeItems(sql, 'strokes', strokes, toStrokeRow);
  await writeItems(sql, 'insertedBlocks', blocks, toBlockRow);
  await writeItems(sql, 'tapes', tapes, (tape) => ({ ...tape }));
}

/** Stores what was calculated when a page was first read. A row that was edited since is skipped. */
export async function writeDerivedData(
  sql: SqlConnection,
  strokes: readonly Stroke[],
  blocks: readonly InsertedBlock[],
): Promise<void> {
  for (const batch of chunk(strokes, STROKES_PER_UPDATE)) {
    const values = batch.map((stroke) => [
      stroke.id,
      encodeMetrics(stroke),
      stroke.miniaturePath,
      stroke.path,
    ]);
    await sql.runAsync(
      `UPDATE strokes SET metrics = value ->> 1, miniaturePath = value ->> 2, path = value ->> 3
       FROM json_each(?) WHERE strokes.id = value ->> 0 AND metrics IS NULL`,
      [JSON.stringify(values)],
    );
  }
  for (const { id, drawing } of blocks) {
    await sql.runAsync('UPDATE insertedBlocks SET drawing = ? WHERE id = ? AND drawing IS NULL', [
      JSON.stringify(drawing),
      id,
    ]);
  }
}
