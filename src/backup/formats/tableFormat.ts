import type { z } from 'zod';
import type { TableRow } from '../../database/bulkRepository';

/** Mirrors a table's constraints, so that a file is refused before anything is deleted. */
export interface TableFormat {
  rowSchema: z.ZodObject & z.ZodType<TableRow>;
  /** The primary key, then any other unique key. Each is a list of columns. */
  uniqueKeys: string[][];
  /** `maxRowCount` limits the rows that reference one parent. */
  reference?: { column: string; parentTable: string; maxRowCount?: number };
}

/** By table name. */
export type TableFormats = Record<string, TableFormat>;
