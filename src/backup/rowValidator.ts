import type { TableRow } from '../database/bulkRepository';
import { USER_TABLES, type UserTable } from '../database/userTables';
import { MAX_STROKE_COUNT } from '../domain/notes/noteModels';
import { BackupError } from './backupError';
import { ROW_SCHEMAS } from './backupFormat';

interface TableConstraints {
  /** The primary key, then any other unique key. Each is a list of columns. */
  uniqueKeys: string[][];
  reference?: { column: string; parentTable: UserTable };
}

/** Mirrors the database's constraints, so that a file is refused before anything is deleted. */
const CONSTRAINTS: Record<UserTable, TableConstraints> = {
  wrongFolders: { uniqueKeys: [['id'], ['date']] },
  wrongItems: {
    uniqueKeys: [['id'], ['folderId', 'questionId']],
    reference: { column: 'folderId', parentTable: 'wrongFolders' },
  },
  sessions: {
    uniqueKeys: [['id']],
    reference: { column: 'folderId', parentTable: 'wrongFolders' },
  },
  attempts: {
    uniqueKeys: [['id'], ['sessionId', 'questionId']],
    reference: { column: 'sessionId', parentTable: 'sessions' },
  },
  bookmarks: { uniqueKeys: [['questionId']] },
  reviewCards: { uniqueKeys: [['questionId']] },
  exams: {
    uniqueKeys: [['sessionId']],
    reference: { column: 'sessionId', parentTable: 'sessions' },
  },
  examDrafts: {
    uniqueKeys: [['sessionId', 'questionId']],
    reference: { column: 'sessionId', parentTable: 'exams' },
  },
  examScores: {
    uniqueKeys: [['sessionId', 'subjectId']],
    reference: { column: 'sessionId', parentTable: 'exams' },
  },
  notes: { uniqueKeys: [['id']] },
  strokes: { uniqueKeys: [['id']], reference: { column: 'noteId', parentTable: 'notes' } },
  insertedBlocks: { uniqueKeys: [['id']], reference: { column: 'noteId', parentTable: 'notes' } },
};

interface TableIndex {
  rowCount: number;
  /** The values seen of each unique key. */
  keys: { columns: string[]; values: Set<string> }[];
  /** The number of rows that reference each parent ID. */
  referenceCounts: Map<string, number>;
}

function throwDamaged(message: string): never {
  throw new BackupError('damaged', message);
}

/** Validates the rows of one backup. Its methods throw a BackupError at the first violation. */
export function createRowValidator() {
  const indexes = new Map<UserTable, TableIndex>();
  const examSessions: { id: string; isFinished: boolean }[] = [];

  function getIndex(table: UserTable): TableIndex {
    return indexes.get(table) ?? throwDamaged(`${table} is missing`);
  }

  function hasRow(table: UserTable, primaryKey: string): boolean {
    return getIndex(table).keys[0]?.values.has(primaryKey) ?? false;
  }

  function parseRow(table: UserTable, index: TableIndex, value: unknown): TableRow {
    index.rowCount += 1;
    const result = ROW_SCHEMAS[table].safeParse(value);
    if (!result.success) {
      const field = result.error.issues[0]?.path.join('.') || 'value';
      throwDamaged(`${table}, row ${index.rowCount}: invalid ${field}`);
    }
    const row: TableRow = result.data;
    for (const { columns, values } of index.keys) {
      const key = columns.map((column) => row[column]).join();
      if (values.has(key)) {
        throwDamaged(`${table}, row ${index.rowCount}: duplicate ${columns.join(' and ')}`);
      }
      values.add(key);
    }
    const { reference } = CONSTRAINTS[table];
    const parentId = reference && row[reference.column];
    if (typeof parentId === 'string') {
      index.referenceCounts.set(parentId, (index.referenceCounts.get(parentId) ?? 0) + 1);
    }
    if (table === 'sessions' && row.mode === 'exam') {
      examSessions.push({ id: String(row.id), isFinished: row.finishedAt !== null });
    }
    return row;
  }

  function validateReferences(table: UserTable) {
    const { referenceCounts } = getIndex(table);
    const { reference } = CONSTRAINTS[table];
    for (const [parentId, rowCount] of referenceCounts) {
      if (reference && !hasRow(reference.parentTable, parentId)) {
        throwDamaged(
          `${table}: ${reference.column} ${parentId} is not in ${reference.parentTable}`,
        );
      }
      if (table === 'strokes' && rowCount > MAX_STROKE_COUNT) {
        throwDamaged(`strokes: note ${parentId} has ${rowCount}; the limit is ${MAX_STROKE_COUNT}`);
      }
    }
  }

  function validateExams() {
    for (const { id, isFinished } of examSessions) {
      if (!hasRow('exams', id)) throwDamaged(`exams: session ${id} is missing`);
      // Submission inserts these rows, and would conflict with existing ones.
      for (const table of ['attempts', 'examScores'] as const) {
        if (!isFinished && getIndex(table).referenceCounts.has(id)) {
          throwDamaged(`${table}: references the unfinished exam ${id}`);
        }
      }
    }
    if (getIndex('exams').rowCount > examSessions.length) {
      throwDamaged('exams: references a session whose mode is not exam');
    }
  }

  return {
    /** Returns the next rows of `table` with exactly the columns of its schema. */
    parseRows(table: UserTable, values: unknown): TableRow[] {
      if (!Array.isArray(values)) throwDamaged(`${table} is not an array`);
      const index = indexes.get(table) ?? {
        rowCount: 0,
        keys: CONSTRAINTS[table].uniqueKeys.map((columns) => ({ columns, values: new Set() })),
        referenceCounts: new Map(),
      };
      indexes.set(table, index);
      return values.map((value) => parseRow(table, index, value));
    },

    /** Checks the rules that span tables. Call it after the last row. */
    validateRelations(): void {
      USER_TABLES.forEach(validateReferences);
      validateExams();
    },

    countRows: (table: UserTable) => getIndex(table).rowCount,
  };
}
