import { replayReviews } from '../../domain/practice/review';
import type { SqlConnection } from '../../services/services';
import { insertRows } from '../bulkRepository';
import { repeatForSides } from './sides';

/** About a frame of scheduling for a year of records. */
const REPLAY_BATCH_SIZE = 50;

/** A table of review schedules, and the log of answers that it follows from. */
interface ScheduleSource {
  scheduleTable: string;
  logTable: string;
  keyColumn: string;
  /** SQL over a row of the log. */
  isRemembered: string;
}

export const SCHEDULE_SOURCES: readonly ScheduleSource[] = [
  {
    scheduleTable: 'reviewCards',
    logTable: 'attempts',
    keyColumn: 'questionId',
    isRemembered: '(correct AND NOT isGuessed)',
  },
  {
    scheduleTable: 'recallSchedules',
    logTable: 'recalls',
    keyColumn: 'conceptId',
    isRemembered: 'correct',
  },
];

/**
 * Runs before the logs are merged. Where only the backup has new answers, its schedule already
 * follows from all of them. Where both sides have, the schedule is left to `replaySchedules`.
 */
export function adoptSchedules({
  scheduleTable,
  logTable,
  keyColumn,
  isRemembered,
}: ScheduleSource): string {
  return `
    ${repeatForSides(
      (side, otherSide) => `
        CREATE TABLE incoming.${side}New_${logTable} AS
        SELECT DISTINCT ${keyColumn} FROM ${side}.${logTable} AS own WHERE ${isRemembered} IS NOT (
          SELECT ${isRemembered} FROM ${otherSide}.${logTable} WHERE id = own.id
        );`,
    )}
    DELETE FROM main.${scheduleTable} WHERE ${keyColumn} IN incomingNew_${logTable};
    INSERT INTO main.${scheduleTable} SELECT * FROM incoming.${scheduleTable}
    WHERE ${keyColumn} IN incomingNew_${logTable} AND ${keyColumn} NOT IN mainNew_${logTable};`;
}

type LoggedAnswer = [isRemembered: number, answeredAt: number, localDate: string];

/** Runs after the logs are merged, and schedules from all answers in the order of their times. */
export async function replaySchedules(
  sql: SqlConnection,
  { scheduleTable, logTable, keyColumn, isRemembered }: ScheduleSource,
  reportProgress: (fraction: number) => void,
) {
  await sql.execAsync(`CREATE TABLE incoming.replayed_${logTable} (key TEXT, answers TEXT)`);
  const { changes: keyCount } = await sql.runAsync(
    `INSERT INTO replayed_${logTable}
     SELECT ${keyColumn}, json_group_array(json_array(${isRemembered}, answeredAt, localDate) ORDER BY answeredAt, id)
     FROM main.${logTable} WHERE ${keyColumn} IN incomingNew_${logTable} AND ${keyColumn} IN mainNew_${logTable}
     GROUP BY ${keyColumn}`,
    [],
  );
  for (let offset = 0; offset < keyCount; offset += REPLAY_BATCH_SIZE) {
    const histories = await sql.getAllAsync<{ key: string; answers: string }>(
      `SELECT key, answers FROM replayed_${logTable} WHERE rowid > ? LIMIT ${REPLAY_BATCH_SIZE}`,
      [offset],
    );
    const schedules = histories.map(({ key, answers }) => {
      const outcomes = (JSON.parse(answers) as LoggedAnswer[]).map(
        ([correct, answeredAt, localDate]) => ({ correct: correct === 1, answeredAt, localDate }),
      );
      return { [keyColumn]: key, ...replayReviews(outcomes) };
    });
    await insertRows(sql, `main.${scheduleTable}`, schedules);
    reportProgress(offset / keyCount);
  }
}
