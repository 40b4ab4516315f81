import { z } from 'zod';
import { createContentEdition } from './contentEdition';
import { parseContent, type ReadContentFile } from './contentFiles';
import { createContentIndex, type ContentIndex } from './contentIndex';
import { cardOutlineSchema, metaSchema, questionOutlineSchema, subjectSchema } from './schemas';

/** Validates and indexes the outlines. The text is left until a screen asks an edition for it. */
export function loadContent(readFile: ReadContentFile): ContentIndex {
  const parseFile = <T>(path: string, schema: z.ZodType<T>) =>
    parseContent(path, schema, readFile(path));
  const subjects = parseFile('subjects', z.array(subjectSchema)).sort(
    (first, second) => first.order - second.order,
  );
  const cardsSchema = z.array(cardOutlineSchema);
  const questionsSchema = z.array(questionOutlineSchema);
  return createContentIndex({
    meta: parseFile('meta', metaSchema),
    subjects,
    cards: subjects.flatMap(({ id }) => parseFile(`${id}/concepts`, cardsSchema)),
    questions: subjects.flatMap(({ id }) => parseFile(`${id}/questions`, questionsSchema)),
    editions: {
      ko: createContentEdition(readFile, 'ko'),
      en: createContentEdition(readFile, 'en'),
    },
  });
}
