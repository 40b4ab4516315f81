import type { Note } from '../../domain/notes/noteModels';
import type { SqlConnection } from '../../services/services';

/** Returns every note, most recently edited first. */
export function listNotes(sql: SqlConnection): Promise<Note[]> {
  return sql.getAllAsync('SELECT * FROM notes ORDER BY updatedAt DESC, rowid DESC', []);
}

export async function upsertNote(sql: SqlConnection, note: Note): Promise<void> {
  const { id, title, paper, background, createdAt, updatedAt, thumbnailPath } = note;
  // INSERT OR REPLACE would delete the row, and its pages with it.
  await sql.runAsync(
    `INSERT INTO notes (id, title, paper, background, createdAt, updatedAt, thumbnailPath)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET title = excluded.title, paper = excluded.paper, background = excluded.background,
         updatedAt = excluded.updatedAt, thumbnailPath = excluded.thumbnailPath`,
    [id, title, paper, background, createdAt, updatedAt, thumbnailPath],
  );
}

/** Stores `note` with one blank page, which has the note's ID. */
export async function insertNote(sql: SqlConnection, note: Note): Promise<void> {
  await upsertNote(sql, note);
  await sql.runAsync('INSERT OR IGNORE INTO notePages VALUES (?1, ?1, 0)', [note.id]);
}

/** Also deletes the note's pages and everything on them. */
export async function deleteNote(sql: SqlConnection, noteId: string): Promise<void> {
  await sql.runAsync('DELETE FROM notes WHERE id = ?', [noteId]);
}

export async function listThumbnailPaths(sql: SqlConnection): Promise<string[]> {
  return (await listNotes(sql)).flatMap(({ thumbnailPath }) => thumbnailPath ?? []);
}
