import type { ContentIndex } from '../../content/contentIndex';
import type { QuestionHistory, StudyHistory } from '../../domain/stats/studyHistory';
import type { SessionMode } from '../../domain/studyModels';
import type { SqlConnection } from '../../services/services';
import { selectJson } from '../selectJson';

type HistoryRow = [
  questionId: string,
  attemptCount: number,
  correctCount: number,
  firstAnsweredAt: number,
  firstSessionMode: SessionMode,
  isFirstKnown: number,
  lastReviewedAt: number,
  isLastKnown: number,
  stability: number,
];

/** Reads one row per question and per card, so its cost does not grow with the attempts. */
export async function getStudyHistory(
  sql: SqlConnection,
  content: Pick<ContentIndex, 'findQuestion'>,
): Promise<StudyHistory> {
  const rows = await selectJson<HistoryRow[]>(
    sql,
    `SELECT json_group_array(json_array(
       questionId, attemptCount, correctCount, answeredAt, sessionMode, isKnown,
       lastReviewedAt, lastMissedDate IS NOT lastReviewedDate, stability
     ) ORDER BY answeredAt) AS json
     FROM firstAttempts JOIN questionTotals USING (questionId) JOIN reviewCards USING (questionId)`,
  );
  const questions = new Map<string, QuestionHistory>();
  for (const row of rows) {
    const question = content.findQuestion(row[0]);
    if (!question) continue;
    questions.set(question.id, {
      question,
      attemptCount: row[1],
      correctCount: row[2],
      firstAnsweredAt: row[3],
      firstSessionMode: row[4],
      isFirstKnown: row[5] === 1,
      lastReviewedAt: row[6],
      isLastKnown: row[7] === 1,
      stability: row[8],
    });
  }
  const cardReadTimes = await selectJson<StudyHistory['cardReadTimes']>(
    sql,
    `SELECT json_group_object(conceptId, firstReadAt) AS json FROM cardStatuses
     WHERE firstReadAt IS NOT NULL`,
  );
  return { questions, cardReadTimes };
}
