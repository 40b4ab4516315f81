import once from 'lodash/once';
import { z } from 'zod';
import type {
  CardOutline,
  ConceptCard,
  Question,
  QuestionOutline,
  SubjectId,
  Topic,
} from '../domain/contentModels';
import { ATLAS_SUBJECT_ID, type AtlasTooth } from '../domain/figures/atlas';
import { findFigureSubjectId, type Figure } from '../domain/figures/figureModels';
import type { Language } from '../domain/language';
import { ContentError, parseContent, type ReadContentFile } from './contentFiles';
import { atlasToothSchema, figureSchema } from './figureSchemas';
import { createRecordFinder } from './localizedRecords';
import { conceptCardSchema, namedRecordSchema, questionSchema } from './schemas';

const ATLAS_PATH = `${ATLAS_SUBJECT_ID}/atlas`;

/** The text of the content in one language. A record keeps its identity between calls. */
export interface ContentEdition {
  language: Language;
  getSubjectName(subjectId: SubjectId): string;
  getTopicName(topic: Topic): string;
  getCard(outline: CardOutline): ConceptCard;
  getQuestion(outline: QuestionOutline): Question;
  /** Returns undefined for an ID that this content version does not contain. */
  findFigure(figureId: string): Figure | undefined;
  listAtlasTeeth(): readonly AtlasTooth[];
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
  const findFigure = createRecordFinder(readFile, language, figureSchema);
  const getAtlasTooth = createRecordGetter(atlasToothSchema);
  return {
    language,
    getSubjectName: (subjectId) => getNamedRecord('subjects', subjectId).name,
    getTopicName: ({ subjectId, id }) => getNamedRecord(`${subjectId}/topics`, id).name,
    getCard: ({ subjectId, id }) => getCard(`${subjectId}/concepts`, id),
    getQuestion: ({ subjectId, id }) => getQuestion(`${subjectId}/questions`, id),
    findFigure(figureId) {
      const subjectId = findFigureSubjectId(figureId);
      return subjectId && findFigure(`${subjectId}/figures`, figureId);
    },
    listAtlasTeeth: once(() =>
      parseContent(ATLAS_PATH, z.array(namedRecordSchema), readFile(ATLAS_PATH)).map(({ id }) =>
        getAtlasTooth(ATLAS_PATH, id),
      ),
    ),
  };
}
