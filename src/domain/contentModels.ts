export const SUBJECT_IDS = [
  'oral-anatomy',
  'tooth-morphology',
  'oral-health',
  'dental-materials',
  'medical-law',
  'crown-bridge',
  'dental-ceramics',
  'complete-dentures',
  'partial-dentures',
  'orthodontic-appliances',
] as const;
export type SubjectId = (typeof SUBJECT_IDS)[number];

export const EXAM_PAPERS = ['foundations', 'law', 'technology'] as const;
export type ExamPaper = (typeof EXAM_PAPERS)[number];

// An outline is the part of a record that no language changes. Rules work on outlines; the text
// comes from a ContentEdition.

export interface Subject {
  id: SubjectId;
  order: number;
  paper: ExamPaper;
  examQuestionCount: number;
}

export interface Topic {
  id: string;
  subjectId: SubjectId;
}

export interface QuestionOutline {
  id: string;
  subjectId: SubjectId;
  conceptId: string;
  type: 'mcq' | 'ox';
  /** Index into the choices; when `type` is 'ox', 0 is O and 1 is X. */
  answer: number;
  /** A five-choice question that asks which of five statements is correct. */
  isStatement?: boolean;
  /** The ID of a figure. */
  imageAsset?: string | null;
}

export interface Question extends QuestionOutline {
  stem: string;
  /** Empty when `type` is 'ox'. */
  choices: string[];
  /** One per choice, and empty for the key. */
  choiceNotes?: string[];
  explanation: string;
  imageAlt?: string;
}

export interface TableBlock {
  caption: string;
  headers: string[];
  rows: string[][];
}

export interface CardOutline {
  id: string;
  subjectId: SubjectId;
  topicId: string;
  /** The number of indexed exam questions that this is the best card for. */
  examFrequency: number;
  needsCheck: boolean;
}

export interface ConceptCard extends CardOutline {
  title: string;
  /** With key term marks, as are `characteristics`. */
  definition: string;
  characteristics: string[];
  example: string;
  simplyPut: string;
  tables: TableBlock[];
  figureIds: string[];
  checkNote?: string | null;
  legalBasis?: string;
}

export function getCardTopic({ topicId, subjectId }: CardOutline): Topic {
  return { id: topicId, subjectId };
}

const OFTEN_EXAMINED_MIN_FREQUENCY = 2;

export function isOftenExamined({ examFrequency }: CardOutline): boolean {
  return examFrequency >= OFTEN_EXAMINED_MIN_FREQUENCY;
}

export interface ContentMeta {
  version: string;
  cardCount: number;
  questionCount: number;
}
