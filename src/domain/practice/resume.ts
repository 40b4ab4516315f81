import type { QuestionOutline } from '../contentModels';
import { isPlanMode, type Answers, type Session } from '../studyModels';
import type { ReviewQueue } from './review';

/** An unfinished session, or a finished one whose result has not been shown. */
export interface ResumableSession {
  session: Session;
  questionCount: number;
  answeredCount: number;
}

/** The current records that decide whether a session still has a purpose. */
export interface ResumeContext {
  reviewQueue: ReviewQueue;
  hasWrongFolders: boolean;
}

function hasPurpose(session: Session, remainingIds: readonly string[], context: ResumeContext) {
  if (session.mode === 'folder') return session.folderId !== null;
  if (session.mode === 'allFolders') return context.hasWrongFolders;
  if (session.mode !== 'review') return true;
  const dueIds = new Set(context.reviewQueue.dueQuestionIds);
  return remainingIds.every((questionId) => dueIds.has(questionId));
}

/** Returns null for a session that is not worth offering. `questions` are those still available. */
export function describeResumable(
  session: Session,
  questions: readonly QuestionOutline[],
  answers: Answers,
  context: ResumeContext,
): ResumableSession | null {
  // The plan continues its own sessions, and drops those of earlier days.
  if (isPlanMode(session.mode)) return null;
  const remainingIds = questions.map(({ id }) => id).filter((id) => !answers[id]);
  // A content update can remove every unanswered question, or every question.
  const isOffered =
    session.finishedAt === null
      ? remainingIds.length > 0 && hasPurpose(session, remainingIds, context)
      : questions.length > 0;
  if (!isOffered) return null;
  const questionCount = questions.length;
  return { session, questionCount, answeredCount: questionCount - remainingIds.length };
}
