import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import {
  getSubjectTotals,
  listDailyTotals,
  listQuestionTotals,
} from '../../database/stats/statsRepository';
import {
  CHART_DAY_COUNTS,
  getRecentRange,
  type DailyTotals,
} from '../../domain/stats/dailyAccuracy';
import { addCalendarDays, type LocalDate } from '../../domain/localDate';
import type { SubjectTotals } from '../../domain/studyModels';
import {
  findWeakTopics,
  WEAK_TOPIC_DAY_COUNT,
  type TopicTotals,
} from '../../domain/stats/weakTopics';
import type { SqlConnection } from '../../services/services';
import { buildQueryKey } from '../queryKeys';
import type { StoreContext } from '../storeContext';

export interface Stats {
  subjectTotals: SubjectTotals;
  /** Covers the longest chart range, so that changing the chart needs no query. */
  dailyTotals: DailyTotals[];
  weakTopics: TopicTotals[];
}

/** Includes tomorrow, which has attempts after westward travel across midnight. */
function getQueryRange(today: LocalDate, dayCount: number) {
  return getRecentRange(addCalendarDays(today, 1), dayCount + 1);
}

export function buildStatsQuery({ content, runQuery }: StoreContext, today: LocalDate) {
  async function listWeakTopics(sql: SqlConnection) {
    const questionTotals = await listQuestionTotals(
      sql,
      getQueryRange(today, WEAK_TOPIC_DAY_COUNT),
    );
    const entries = questionTotals.flatMap(({ questionId, attemptCount, correctCount }) => {
      const question = content.findQuestion(questionId);
      const card = question && content.findCard(question.conceptId);
      return card
        ? [{ subjectId: card.subjectId, topicId: card.topicId, attemptCount, correctCount }]
        : [];
    });
    return findWeakTopics(entries);
  }

  return queryOptions({
    queryKey: buildQueryKey('study', 'stats', today),
    placeholderData: keepPreviousData,
    queryFn: () =>
      runQuery<Stats>(async (sql) => ({
        subjectTotals: await getSubjectTotals(sql),
        dailyTotals: await listDailyTotals(
          sql,
          getQueryRange(today, Math.max(...CHART_DAY_COUNTS)),
        ),
        weakTopics: await listWeakTopics(sql),
      })),
  });
}
