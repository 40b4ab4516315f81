import type { z } from 'zod';
import type {
  CardOutline,
  ConceptCard,
  Question,
  QuestionOutline,
  SubjectId,
  Topic,
} from '../domain/contentModels';
import type { Language } from '../domain/language';
import { ContentError, type ReadContentFile } from './contentFiles';
import { createRecordFinder } from './localizedRecords';
import { conceptCardSchema, namedRecordSchema, questionSchema } from './schemas';

/** The text of the content in one language. A record keeps its identity between calls. */
export interface ContentEdition {
  language: Language;
  getSubjectName(subjectId: SubjectId): string;
  getTopicName(topic: Topic): string;
  getCard(outline: CardOutline): ConceptCard;
  getQuestion(outline: QuestionOutline): Question;
}

export function createContentEdition(
  readFile: ReadContentFile,
  language: Language,
): ContentEdition {
  function createRecordGetter<T>(schema: z.ZodType<T>) {
    const findRecord = createRecordFinder(readFile, language, schema);
    return function getRecord(path: string, id: string): T {
      const record = findRecord(path, id);
      if (!record) throw new ContentError(`${path}.json has no record with id "${id}"`);
      return record;
    };
  }

  const getNamedRecord = createRecordGetter(namedRecordSchema);
  const getCard = createRecordGetter(conceptCardSchema);
  const getQuestion = createRecordGetter(questionSchema);
  return {
    language,
    getSubjectName: (subjectId) => getNamedRecord('subjects', subjectId).name,
    getTopicName: ({ subjectId, id }) => getNamedRecord(`${subjectId}/topics`, id).name,
    getCard: ({ subjectId, id }) => getCard(`${subjectId}/concepts`, id),
    getQuestion: ({ subjectId, id }) => getQuestion(`${subjectId}/questions`, id),
  };
}
