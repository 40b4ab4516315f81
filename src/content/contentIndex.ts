import groupBy from 'lodash/groupBy';
import type {
  ConceptCard,
  ContentMeta,
  Question,
  Subject,
  SubjectId,
} from '../domain/contentModels';

interface ContentRecords {
  meta: ContentMeta;
  subjects: readonly Subject[];
  cards: readonly ConceptCard[];
  questions: readonly Question[];
}

/** The `find…` methods return undefined for an ID that this content version does not contain. */
export interface ContentIndex extends ContentRecords {
  getSubject(subjectId: SubjectId): Subject;
  findCard(conceptId: string): ConceptCard | undefined;
  findQuestion(questionId: string): Question | undefined;
  /** Keeps the order of `questionIds` and omits those that are no longer available. */
  listAvailableQuestions(questionIds: readonly string[]): Question[];
  listSubjectCards(subjectId: SubjectId): readonly ConceptCard[];
  listSubjectQuestions(subjectId: SubjectId): readonly Question[];
  listCardQuestions(conceptId: string): readonly Question[];
}

function indexById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

export function createContentIndex(records: ContentRecords): ContentIndex {
  const subjectsById = indexById(records.subjects);
  const cardsById = indexById(records.cards);
  const questionsById = indexById(records.questions);
  const cardsBySubject = groupBy(records.cards, (card) => card.subjectId);
  const questionsBySubject = groupBy(records.questions, (question) => question.subjectId);
  const questionsByCard = groupBy(records.questions, (question) => question.conceptId);

  return {
    ...records,
    getSubject(subjectId) {
      const subject = subjectsById.get(subjectId);
      if (!subject) throw new Error(`subjects.json has no record with id "${subjectId}"`);
      return subject;
    },
    findCard: (conceptId) => cardsById.get(conceptId),
    findQuestion: (questionId) => questionsById.get(questionId),
    listAvailableQuestions: (questionIds) =>
      questionIds.map((id) => questionsById.get(id)).filter((question) => question !== undefined),
    listSubjectCards: (subjectId) => cardsBySubject[subjectId] ?? [],
    listSubjectQuestions: (subjectId) => questionsBySubject[subjectId] ?? [],
    listCardQuestions: (conceptId) => questionsByCard[conceptId] ?? [],
  };
}
