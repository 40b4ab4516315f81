import type { TableRow } from '../database/bulkRepository';
import { USER_TABLES, type UserTable } from '../database/userTables';
import type { ReadableFile } from '../services/services';
import { BackupError } from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  headerSchema,
  MAX_BACKUP_BYTE_COUNT,
  type BackupHeader,
} from './backupFormat';
import { createJsonMemberParser, type JsonMember } from './jsonMemberParser';
import { createRowValidator } from './rowValidator';

/** Small enough to parse and validate within a frame on an engine without a JIT. */
const CHUNK_BYTE_COUNT = 48_000;

export interface BackupSummary extends BackupHeader {
  rowCounts: Record<UserTable, number>;
}

interface ReadOptions {
  /** Called after each chunk, with a value from 0 to 1. It may throw to stop the read. */
  reportProgress(fraction: number): void;
  /** Receives the rows in file order. A later row can still make the whole file invalid. */
  handleRows?(table: UserTable, rows: TableRow[]): Promise<void>;
}

export function assertSupportedSize(byteCount: number): void {
  if (byteCount <= MAX_BACKUP_BYTE_COUNT) return;
  throw new BackupError('oversized', `${byteCount} bytes exceed ${MAX_BACKUP_BYTE_COUNT}`);
}

function isUserTable(name: string): name is UserTable {
  return USER_TABLES.some((table) => table === name);
}

/** Validates the members of one backup, in any order, and records the first defect. */
function createMemberValidator() {
  const rowValidator = createRowValidator();
  const header: Record<string, unknown> = {};
  let defect: string | null = null;

  return {
    /** Returns the valid rows among the members that `parseMembers` yields. */
    addMembers(parseMembers: () => Iterable<JsonMember>): [UserTable, TableRow[]][] {
      const batches: [UserTable, TableRow[]][] = [];
      try {
        for (const [name, value] of parseMembers()) {
          if (Object.hasOwn(headerSchema.shape, name)) header[name] = value;
          if (isUserTable(name)) batches.push([name, rowValidator.parseRows(name, value)]);
        }
      } catch (error) {
        defect = error instanceof Error ? error.message : String(error);
      }
      return batches;
    },

    hasDefect: () => defect !== null,

    /** Throws the most fundamental refusal: the rows of a newer format may well look damaged. */
    summarizeBackup(isTruncated: boolean): BackupSummary {
      const { format, formatVersion } = header;
      if (format !== BACKUP_FORMAT)
        throw new BackupError('foreign', `format is not ${BACKUP_FORMAT}`);
      if (typeof formatVersion === 'number' && formatVersion > BACKUP_FORMAT_VERSION) {
        throw new BackupError('newer', `formatVersion is ${formatVersion}`);
      }
      if (defect !== null) throw new BackupError('damaged', defect);
      if (isTruncated) throw new BackupError('truncated', 'The JSON object is not closed');

      const { data, error } = headerSchema.safeParse(header);
      if (error) throw new BackupError('damaged', `invalid ${error.issues[0]?.path.join('.')}`);
      rowValidator.validateRelations();
      const rowCounts = USER_TABLES.map((table) => [table, rowValidator.countRows(table)]);
      return { ...data, rowCounts: Object.fromEntries(rowCounts) };
    },
  };
}

/** Validates `file` chunk by chunk. Throws a BackupError when it cannot be restored. */
export async function readBackup(
  file: ReadableFile,
  { reportProgress, handleRows }: ReadOptions,
): Promise<BackupSummary> {
  const { byteCount } = file;
  assertSupportedSize(byteCount);
  if (byteCount === 0) throw new BackupError('truncated', 'The file is empty');
  const parser = createJsonMemberParser();
  const validator = createMemberValidator();

  async function handleMembers(parseMembers: () => Iterable<JsonMember>) {
    for (const [table, rows] of validator.addMembers(parseMembers)) await handleRows?.(table, rows);
  }

  for (let offset = 0; offset < byteCount && !validator.hasDefect(); offset += CHUNK_BYTE_COUNT) {
    const chunk = await file.readBytes(offset, CHUNK_BYTE_COUNT);
    await handleMembers(() => parser.parseChunk(chunk));
    reportProgress((offset + chunk.length) / byteCount);
  }
  const isTruncated = !parser.isBalanced();
  if (!isTruncated && !validator.hasDefect()) await handleMembers(parser.parseRemainder);
  return validator.summarizeBackup(isTruncated);
}
