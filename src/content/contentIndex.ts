import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import {
  getCardTopic,
  type CardOutline,
  type ContentMeta,
  type QuestionOutline,
  type Subject,
  type SubjectId,
  type Topic,
} from '../domain/contentModels';
import type { Language } from '../domain/language';
import type { ContentEdition } from './contentEdition';

interface ContentRecords {
  meta: ContentMeta;
  subjects: readonly Subject[];
  cards: readonly CardOutline[];
  questions: readonly QuestionOutline[];
  editions: Record<Language, ContentEdition>;
}

/** The `find…` methods return undefined for an ID that this content version does not contain. */
export interface ContentIndex extends ContentRecords {
  /** In teaching order. */
  topics: readonly Topic[];
  getSubject(subjectId: SubjectId): Subject;
  listSubjectTopics(subjectId: SubjectId): readonly Topic[];
  listTopicCards(topicId: string): readonly CardOutline[];
  listTopicQuestions(topicId: string): readonly QuestionOutline[];
  findCard(conceptId: string): CardOutline | undefined;
  findQuestion(questionId: string): QuestionOutline | undefined;
  /** Keeps the order of `questionIds` and omits those that are no longer available. */
  listAvailableQuestions(questionIds: readonly string[]): QuestionOutline[];
  listSubjectCards(subjectId: SubjectId): readonly CardOutline[];
  listSubjectQuestions(subjectId: SubjectId): readonly QuestionOutline[];
  listCardQuestions(conceptId: string): readonly QuestionOutline[];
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
  const cardsByTopic = groupBy(records.cards, (card) => card.topicId);
  const topics = uniqBy(records.cards, (card) => card.topicId).map(getCardTopic);
  const topicsBySubject = groupBy(topics, (topic) => topic.subjectId);
  const listTopicCards = (topicId: string) => cardsByTopic[topicId] ?? [];
  const listCardQuestions = (conceptId: string) => questionsByCard[conceptId] ?? [];

  return {
    ...records,
    topics,
    listSubjectTopics: (subjectId) => topicsBySubject[subjectId] ?? [],
    listTopicCards,
    listTopicQuestions: (topicId) =>
      listTopicCards(topicId).flatMap(({ id }) => listCardQuestions(id)),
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
    listCardQuestions,
  };
}
