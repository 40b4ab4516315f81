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

export interface Subject {
  id: SubjectId;
  name: string;
  order: number;
  paper: ExamPaper;
  examQuestionCount: number;
}

export interface Question {
  id: string;
  subjectId: SubjectId;
  conceptId: string;
  type: 'mcq' | 'ox';
  stem: string;
  /** Empty when `type` is 'ox'. */
  choices: string[];
  /** Index into `choices`; when `type` is 'ox', 0 is O and 1 is X. */
  answer: number;
  explanation: string;
  imageAsset?: string | null;
  imageAlt?: string;
}

export interface TableBlock {
  caption: string;
  headers: string[];
  rows: string[][];
}

export interface ConceptCard {
  id: string;
  subjectId: SubjectId;
  topic: string;
  title: string;
  koreanTerm: string;
  definition: string;
  characteristics: string[];
  example: string;
  simplyPut: string;
  tables: TableBlock[];
  needsCheck: boolean;
  checkNote?: string | null;
  legalBasis?: string;
}

export interface ContentMeta {
  version: string;
  cardCount: number;
  questionCount: number;
}
