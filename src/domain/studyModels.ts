// Every `…At` field is a Unix timestamp in milliseconds.
import type { SubjectId } from './contentModels';
import type { LocalDate } from './localDate';

/** The steps of a day's plan, in their order. */
export const PLAN_MODES = [
  'planReview',
  'planLearn',
  'planFrequent',
  'planMissed',
  'planCheck',
  'planWeak',
] as const;
export type PlanMode = (typeof PLAN_MODES)[number];

export const SESSION_MODES = [
  'subject',
  'random',
  'folder',
  'retry',
  'concept',
  'topic',
  'review',
  'bookmarks',
  'search',
  'exam',
  'custom',
  'allFolders',
  'levelCheck',
  ...PLAN_MODES,
] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

export function isPlanMode(mode: SessionMode): mode is PlanMode {
  return PLAN_MODES.some((planMode) => planMode === mode);
}

export const SESSION_LENGTHS = [10, 20, 50, 'all'] as const;

export interface Session {
  id: string;
  mode: SessionMode;
  subjectId: SubjectId | null;
  folderId: string | null;
  questionIds: string[];
  startedAt: number;
  finishedAt: number | null;
  correctCount: number;
  /** Time that the session has spent on screen with the app in the foreground. */
  activeMs: number;
  /** The question at which the session was left. Null before the first answer or move. */
  currentQuestionId: string | null;
}

export interface Answer {
  chosen: number;
  correct: boolean;
  /** A correct answer that the user marked as a guess. The review schedule counts it as a miss. */
  isGuessed: boolean;
}

/** The answers of one session, by question ID. */
export type Answers = Readonly<Partial<Record<string, Answer>>>;

export interface Attempt extends Answer {
  id: string;
  questionId: string;
  subjectId: SubjectId;
  answeredAt: number;
  /** Fixed at `answeredAt`, so a later time zone change does not move the attempt. */
  localDate: LocalDate;
  sessionId: string;
}

export interface WrongFolder {
  id: string;
  date: LocalDate;
  createdAt: number;
}

export interface WrongFolderSummary extends WrongFolder {
  itemCount: number;
  unresolvedCount: number;
  /** The subjects of its items, the one with the most items first. */
  subjectIds: readonly SubjectId[];
}

export type WrongItemStatus = 'unresolved' | 'resolved';

export interface WrongItem {
  id: string;
  folderId: string;
  questionId: string;
  status: WrongItemStatus;
  wrongCount: number;
  lastWrongAt: number;
  resolvedAt: number | null;
}

export interface AttemptTotals {
  attemptCount: number;
  correctCount: number;
}

export type SubjectTotals = Partial<Record<SubjectId, AttemptTotals>>;
