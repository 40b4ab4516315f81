import { addCalendarDays, parseLocalDate, type LocalDate } from '../../domain/localDate';
import { PLAN_MODES, type PlanMode } from '../../domain/studyModels';
import type { SqlConnection } from '../../services/services';

interface PlanSessionRow {
  sessionId: string;
  mode: PlanMode;
  questionIds: string;
}

/** Returns the plan's sessions that started on `date`, in the order of their steps. */
export async function listPlanSessions(sql: SqlConnection, date: LocalDate) {
  const rows = await sql.getAllAsync<PlanSessionRow>(
    `SELECT id AS sessionId, mode, questionIds FROM sessions
     WHERE startedAt >= ? AND startedAt < ? AND mode LIKE 'plan%' ORDER BY startedAt`,
    [date, addCalendarDays(date, 1)].map((bound) => parseLocalDate(bound).getTime()),
  );
  // Records that come from two devices can hold two plans of one day.
  return PLAN_MODES.flatMap((mode) => rows.find((row) => row.mode === mode) ?? []).map((row) => ({
    ...row,
    questionIds: JSON.parse(row.questionIds) as string[],
  }));
}

export async function countReviewsOnDate(sql: SqlConnection, date: LocalDate): Promise<number> {
  const [row] = await sql.getAllAsync<{ reviewCount: number }>(
    `SELECT count(*) AS reviewCount FROM attempts JOIN sessions ON sessions.id = sessionId
     WHERE localDate = ? AND mode IN ('review', 'planReview')`,
    [date],
  );
  return row?.reviewCount ?? 0;
}
