import get from 'lodash/get';
import type { z } from 'zod';

/** Returns the unvalidated JSON of a file under assets/content. `path` has no extension. */
export type ReadContentFile = (path: string) => unknown;

export class ContentError extends Error {}

function describeIssue(filePath: string, data: unknown, { path, message }: z.core.$ZodIssue) {
  const [recordIndex, ...fieldPath] = path;
  if (typeof recordIndex !== 'number')
    return `${filePath}.json, field ${path.join('.')}: ${message}`;
  const recordId: unknown = get(data, [recordIndex, 'id'], `at index ${recordIndex}`);
  return `${filePath}.json, record ${String(recordId)}, field ${fieldPath.join('.')}: ${message}`;
}

/** Throws a ContentError that names the file, record and field. */
export function parseContent<T>(filePath: string, schema: z.ZodType<T>, data: unknown): T {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const descriptions = result.error.issues.map((issue) => describeIssue(filePath, data, issue));
  throw new ContentError(descriptions.join('\n'));
}
