import type { TableRow } from '../database/bulkRepository';
import { SCHEMA_VERSION } from '../database/migrations/migrations';
import { USER_TABLES, type UserTable } from '../database/userTables';
import { describeError } from '../domain/errors';
import type { ReadableFile } from '../services/services';
import { BackupError } from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_FORMATS,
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
  handleRows?(table: string, rows: TableRow[]): Promise<void>;
}

export function assertSupportedSize(byteCount: number): void {
  if (byteCount <= MAX_BACKUP_BYTE_COUNT) return;
  throw new BackupError('oversized', `${byteCount} bytes exceed ${MAX_BACKUP_BYTE_COUNT}`);
}

/** Returns a function that parses the next chunk. It throws a BackupError for invalid JSON. */
function createMemberReader(file: ReadableFile) {
  const parser = createJsonMemberParser();
  let offset = 0;
  let syntaxError: BackupError | undefined;

  return async function readMembers() {
    if (syntaxError) throw syntaxError;
    const members: JsonMember[] = [];
    const isAtEnd = offset >= file.byteCount;
    if (isAtEnd && !parser.isBalanced()) {
      throw new BackupError('truncated', 'The JSON object is not closed');
    }
    const chunk = isAtEnd ? null : await file.readBytes(offset, CHUNK_BYTE_COUNT);
    offset += CHUNK_BYTE_COUNT;
    try {
      for (const member of chunk ? parser.parseChunk(chunk) : parser.parseRemainder()) {
        members.push(member);
      }
    } catch (error) {
      // The members before the error are returned first, because they identify the format.
      syntaxError = new BackupError('damaged', describeError(error));
    }
    const fraction = Math.min(1, offset / file.byteCount);
    return { members, fraction, isDone: isAtEnd && !syntaxError };
  };
}

/** Reads as far as `format` and `formatVersion`, which a JSON tool may have moved behind rows. */
export async function readFormatVersion(
  file: ReadableFile,
  checkCancellation: () => void,
): Promise<number> {
  assertSupportedSize(file.byteCount);
  if (file.byteCount === 0) throw new BackupError('truncated', 'The file is empty');
  const readMembers = createMemberReader(file);
  const header = new Map<string, unknown>();
  try {
    for (let isDone = false; !isDone && header.size < 2;) {
      const result = await readMembers();
      for (const [name, value] of result.members) {
        if (name === 'format' || name === 'formatVersion') header.set(name, value);
      }
      isDone = result.isDone;
      checkCancellation();
    }
  } catch (error) {
    if (header.get('format') === BACKUP_FORMAT || !(error instanceof BackupError)) throw error;
  }
  return parseFormatVersion(header.get('format'), header.get('formatVersion'));
}

function parseFormatVersion(format: unknown, formatVersion: unknown): number {
  if (format !== BACKUP_FORMAT) {
    throw new BackupError('unknownFormat', `format is not ${BACKUP_FORMAT}`);
  }
  if (typeof formatVersion === 'number' && formatVersion > SCHEMA_VERSION) {
    throw new BackupError('newer', `formatVersion is ${formatVersion}`);
  }
  if (typeof formatVersion === 'number' && formatVersion in BACKUP_FORMATS) return formatVersion;
  throw new BackupError('damaged', 'invalid formatVersion');
}

/** Validates `file` chunk by chunk. Throws a BackupError when it cannot be restored. */
export async function readBackup(
  file: ReadableFile,
  { reportProgress, handleRows }: ReadOptions,
): Promise<BackupSummary> {
  const formatVersion = await readFormatVersion(file, () => reportProgress(0));
  const validator = createRowValidator(BACKUP_FORMATS[formatVersion] ?? {});
  const readMembers = createMemberReader(file);
  const header: Record<string, unknown> = {};

  for (let isDone = false; !isDone;) {
    const result = await readMembers();
    for (const [name, value] of result.members) {
      if (Object.hasOwn(headerSchema.shape, name)) header[name] = value;
      const rows = validator.parseRows(name, value);
      if (rows) await handleRows?.(name, rows);
    }
    reportProgress(result.fraction);
    isDone = result.isDone;
  }

  const { data, error } = headerSchema.safeParse(header);
  if (error) throw new BackupError('damaged', `invalid ${error.issues[0]?.path.join('.')}`);
  validator.validateRelations();
  const rowCounts = USER_TABLES.map((table) => [table, validator.countRows(table)]);
  return { ...data, rowCounts: Object.fromEntries(rowCounts) };
}
