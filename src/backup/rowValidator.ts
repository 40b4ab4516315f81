import type { TableRow } from '../database/bulkRepository';
import { MAX_PAGE_POINT_COUNT } from '../domain/notes/noteModels';
import { countEncodedPoints } from '../domain/notes/strokeGeometry';
import { BackupError } from './backupError';
import type { TableFormat, TableFormats } from './formats/tableFormat';

interface TableIndex extends TableFormat {
  rowCount: number;
  /** The values seen of each unique key. */
  keys: { columns: string[]; values: Set<string> }[];
  /** The number of rows that reference each parent ID. */
  referenceCounts: Map<string, number>;
}

function throwValidationError(message: string): never {
  throw new BackupError('damaged', message);
}

function createTableIndex(format: TableFormat): TableIndex {
  const keys = format.uniqueKeys.map((columns) => ({ columns, values: new Set<string>() }));
  return { ...format, rowCount: 0, keys, referenceCounts: new Map() };
}

/** Validates the rows of one backup. Its methods throw a BackupError at the first violation. */
export function createRowValidator(formats: TableFormats) {
  const indexes = new Map<string, TableIndex>();
  const examSessions: { id: string; isFinished: boolean }[] = [];
  const pointCountsByPage = new Map<unknown, number>();

  function getIndex(table: string): TableIndex {
    return indexes.get(table) ?? throwValidationError(`${table} is missing`);
  }

  function hasRow(table: string, primaryKey: string): boolean {
    return getIndex(table).keys[0]?.values.has(primaryKey) ?? false;
  }

  function countReference(
    table: string,
    { reference, referenceCounts }: TableIndex,
    row: TableRow,
  ) {
    const parentId = reference && row[reference.column];
    if (!reference || typeof parentId !== 'string') return;
    const rowCount = (referenceCounts.get(parentId) ?? 0) + 1;
    referenceCounts.set(parentId, rowCount);
    const { column, maxRowCount = Infinity } = reference;
    if (rowCount > maxRowCount) {
      throwValidationError(`${table}: ${column} ${parentId} has more than ${maxRowCount} rows`);
    }
  }

  function countPagePoints({ reference }: TableIndex, row: TableRow) {
    const pageId = reference && row[reference.column];
    const pointCount =
      (pointCountsByPage.get(pageId) ?? 0) + countEncodedPoints(String(row.points));
    pointCountsByPage.set(pageId, pointCount);
    if (pointCount > MAX_PAGE_POINT_COUNT) {
      throwValidationError(`strokes: page ${pageId} has more than ${MAX_PAGE_POINT_COUNT} points`);
    }
  }

  function parseRow(table: string, index: TableIndex, value: unknown): TableRow {
    index.rowCount += 1;
    const result = index.rowSchema.safeParse(value);
    if (!result.success) {
      const field = result.error.issues[0]?.path.join('.') || 'value';
      throwValidationError(`${table}, row ${index.rowCount}: invalid ${field}`);
    }
    const row = result.data as TableRow;
    for (const { columns, values } of index.keys) {
      const key = columns.map((column) => row[column]).join();
      if (values.has(key)) {
        throwValidationError(`${table}, row ${index.rowCount}: duplicate ${columns.join(' and ')}`);
      }
      values.add(key);
    }
    countReference(table, index, row);
    if (table === 'strokes') countPagePoints(index, row);
    if (table === 'sessions' && row.mode === 'exam') {
      examSessions.push({ id: String(row.id), isFinished: row.finishedAt !== null });
    }
    return row;
  }

  function validateReferences(table: string) {
    const { reference, referenceCounts } = getIndex(table);
    if (!reference) return;
    const { column, parentTable } = reference;
    for (const parentId of referenceCounts.keys()) {
      if (!hasRow(parentTable, parentId)) {
        throwValidationError(`${table}: ${column} ${parentId} is not in ${parentTable}`);
      }
    }
  }

  function validateNotePages() {
    const pages = indexes.get('notePages');
    if (pages && pages.referenceCounts.size < getIndex('notes').rowCount) {
      throwValidationError('notePages: a note has no page');
    }
  }

  function validateExams() {
    for (const { id, isFinished } of examSessions) {
      if (!hasRow('exams', id)) throwValidationError(`exams: session ${id} is missing`);
      // Submission inserts these rows, and would conflict with existing ones.
      for (const table of ['attempts', 'examScores']) {
        if (!isFinished && getIndex(table).referenceCounts.has(id)) {
          throwValidationError(`${table}: references the unfinished exam ${id}`);
        }
      }
    }
    if (getIndex('exams').rowCount > examSessions.length) {
      throwValidationError('exams: references a session whose mode is not exam');
    }
  }

  return {
    /** Returns `values` with exactly the columns of `table`, or null for an unknown table. */
    parseRows(table: string, values: unknown): TableRow[] | null {
      const format = Object.hasOwn(formats, table) ? formats[table] : undefined;
      if (!format) return null;
      if (!Array.isArray(values)) throwValidationError(`${table} is not an array`);
      const index = indexes.get(table) ?? createTableIndex(format);
      indexes.set(table, index);
      return values.map((value) => parseRow(table, index, value));
    },

    /** Checks the rules that span tables. Call it after the last row. */
    validateRelations(): void {
      Object.keys(formats).forEach(validateReferences);
      validateNotePages();
      validateExams();
    },

    countRows: (table: string) => indexes.get(table)?.rowCount ?? 0,
  };
}
