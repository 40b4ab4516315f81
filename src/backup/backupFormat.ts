import { z } from 'zod';
import { timestamp } from './formats/columnSchemas';
import { FORMAT_VERSION_1 } from './formats/formatVersion1';
import { FORMAT_VERSION_2 } from './formats/formatVersion2';
import type { TableFormats } from './formats/tableFormat';

export const BACKUP_FORMAT = 'cuspid-backup';

/** Format version N holds the rows of schema version N, so the migrations upgrade a backup too. */
export const BACKUP_FORMATS: Record<number, TableFormats> = {
  1: FORMAT_VERSION_1,
  2: FORMAT_VERSION_2,
};
export const CURRENT_FORMAT = FORMAT_VERSION_2;

/** Holds ten years of daily study (96 MB) and 95 notes of 5,000 strokes (4.1 MB each). */
export const MAX_BACKUP_MEGABYTES = 500;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The members of a backup beside its tables. */
export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int(),
  createdAt: timestamp,
  appVersion: z.string(),
  contentVersion: z.string(),
  preferences: z.record(z.string(), z.unknown()),
});
export type BackupHeader = z.infer<typeof headerSchema>;
