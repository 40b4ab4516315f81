import type { Note } from '../../domain/notes/noteModels';
import type { SqlConnection } from '../../services/services';
import { hasSeenVersion } from './sharedVersions';
import { deriveCopyId, repeatForSides, SIDE_PAIRS, type Side } from './sides';

const PAGE_ELEMENT_TABLES = ['strokes', 'insertedBlocks', 'tapes'];

/** Returns the title for the copy of a note that was changed on both devices. */
export type NameNoteCopy = (note: Pick<Note, 'title' | 'updatedAt'>) => string;

/** The other side has edited or deleted these very versions. Both are listed before either goes. */
const DELETE_SUPERSEDED_NOTES = `
  ${repeatForSides(
    (side, otherSide) => `
      CREATE TABLE incoming.${side}SupersededNotes AS
      SELECT own.id FROM ${side}.notes AS own LEFT JOIN ${otherSide}.notes AS other USING (id)
      WHERE ${hasSeenVersion(otherSide, 'own.id', 'own.updatedAt')}
        AND NOT ${hasSeenVersion(side, 'own.id', 'other.updatedAt')}
        AND own.updatedAt IS NOT other.updatedAt;`,
  )}
  ${repeatForSides((side) => `DELETE FROM ${side}.notes WHERE id IN ${side}SupersededNotes;`)}`;

/** Gives the note, its pages and their elements new IDs. */
async function convertToCopy(sql: SqlConnection, side: Side, note: Note, title: string) {
  const renameColumn = (column: string) =>
    `${column} = ${deriveCopyId(column, 'CAST(?2 AS INTEGER)')}`;
  const parameters = [note.id, note.updatedAt];
  for (const table of PAGE_ELEMENT_TABLES) {
    await sql.runAsync(
      `UPDATE ${side}.${table} SET ${renameColumn('id')}, ${renameColumn('pageId')}
       WHERE pageId IN (SELECT id FROM ${side}.notePages WHERE noteId = ?1)`,
      parameters,
    );
  }
  await sql.runAsync(
    `UPDATE ${side}.notePages SET ${renameColumn('id')}, ${renameColumn('noteId')} WHERE noteId = ?1`,
    parameters,
  );
  await sql.runAsync(`UPDATE ${side}.notes SET ${renameColumn('id')}, title = ?3 WHERE id = ?1`, [
    ...parameters,
    title,
  ]);
}

/** Merges the notes without their pages. Returns how many were changed on both devices. */
export async function mergeNotes(sql: SqlConnection, nameNoteCopy: NameNoteCopy): Promise<number> {
  await sql.execAsync(DELETE_SUPERSEDED_NOTES);
  let conflictCount = 0;
  for (const [side, otherSide] of SIDE_PAIRS) {
    const earlierNotes = await sql.getAllAsync<Note>(
      `SELECT own.* FROM ${side}.notes AS own JOIN ${otherSide}.notes AS other USING (id)
       WHERE own.updatedAt < other.updatedAt`,
      [],
    );
    for (const note of earlierNotes) await convertToCopy(sql, side, note, nameNoteCopy(note));
    conflictCount += earlierNotes.length;
  }
  await sql.execAsync(`
    CREATE TABLE incoming.addedNotes AS SELECT id FROM incoming.notes EXCEPT SELECT id FROM main.notes;
    INSERT INTO main.notes SELECT * FROM incoming.notes WHERE id IN addedNotes;`);
  return conflictCount;
}

/** Copies the pages of the notes that `mergeNotes` added. */
export async function copyNotePages(
  sql: SqlConnection,
  reportProgress: (fraction: number) => void,
) {
  const pages = await sql.getAllAsync<{ id: string }>(
    'SELECT id FROM incoming.notePages WHERE noteId IN addedNotes',
    [],
  );
  for (const [index, { id }] of pages.entries()) {
    await sql.runAsync('INSERT INTO main.notePages SELECT * FROM incoming.notePages WHERE id = ?', [
      id,
    ]);
    for (const table of PAGE_ELEMENT_TABLES) {
      await sql.runAsync(
        `INSERT INTO main.${table} SELECT * FROM incoming.${table} WHERE pageId = ?`,
        [id],
      );
    }
    reportProgress((index + 1) / pages.length);
  }
}
