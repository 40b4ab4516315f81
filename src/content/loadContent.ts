import get from 'lodash/get';
import { z } from 'zod';
import type { SubjectId } from '../domain/contentModels';
import { createContentIndex, type ContentIndex } from './contentIndex';
import { conceptCardSchema, metaSchema, questionSchema, subjectSchema } from './schemas';

/** The parsed but unvalidated JSON files of assets/content. */
export interface ContentFiles {
  meta: unknown;
  subjects: unknown;
  subjectFiles: Record<SubjectId, { concepts: unknown; questions: unknown }>;
}

export class ContentError extends Error {}

function describeIssue(filePath: string, data: unknown, { path, message }: z.core.$ZodIssue) {
  const [recordIndex, ...fieldPath] = path;
  if (typeof recordIndex !== 'number') return `${filePath}, field ${path.join('.')}: ${message}`;
  const recordId: unknown = get(data, [recordIndex, 'id'], `at index ${recordIndex}`);
  return `${filePath}, record ${String(recordId)}, field ${fieldPath.join('.')}: ${message}`;
}

function parseFile<T>(filePath: string, schema: z.ZodType<T>, data: unknown): T {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const descriptions = result.error.issues.map((issue) => describeIssue(filePath, data, issue));
  throw new ContentError(descriptions.join('\n'));
}

const conceptsFileSchema = z.array(conceptCardSchema);
const questionsFileSchema = z.array(questionSchema);

/** Validates and indexes `files`. Throws a ContentError that names the file, record and field. */
export function loadContent(files: ContentFiles): ContentIndex {
  const subjects = parseFile('subjects.json', z.array(subjectSchema), files.subjects).sort(
    (first, second) => first.order - second.order,
  );
  return createContentIndex({
    meta: parseFile('meta.json', metaSchema, files.meta),
    subjects,
    cards: subjects.flatMap(({ id }) =>
      parseFile(`${id}/concepts.json`, conceptsFileSchema, files.subjectFiles[id].concepts),
    ),
    questions: subjects.flatMap(({ id }) =>
      parseFile(`${id}/questions.json`, questionsFileSchema, files.subjectFiles[id].questions),
    ),
  });
}
