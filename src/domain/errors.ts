export function describeError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** 'storage' means that freeing space can help. */
export type WriteFailure = 'storage' | 'unexpected';

// The native modules report causes only in their messages: SQLite's codes 10, 13 and 14, errno 28
// on Android, and Cocoa error 640, whose description is localized.
const STORAGE_ERROR_PATTERN =
  /disk is full|disk I\/O|unable to open database|SQLITE_FULL|ENOSPC|No space left|Code=(640|28)\b|quota/i;

export function classifyWriteError(error: unknown): WriteFailure {
  return STORAGE_ERROR_PATTERN.test(describeError(error)) ? 'storage' : 'unexpected';
}
