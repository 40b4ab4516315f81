import { hasSeenVersion } from './sharedVersions';
import { deriveCopyId, repeatForSides } from './sides';

const EXAM_TABLES = ['exams', 'examDrafts', 'examScores'];

/** An unfinished exam gives way to its submission on the other side, or to its being discarded. */
const DELETE_SUPERSEDED_EXAMS = repeatForSides(
  (side, otherSide) => `
    CREATE TABLE incoming.${side}SupersededExams AS
    SELECT own.id FROM ${side}.sessions AS own LEFT JOIN ${otherSide}.sessions AS other USING (id)
    WHERE own.mode = 'exam' AND own.finishedAt IS NULL AND (
      other.finishedAt IS NOT NULL OR other.id IS NULL AND ${hasSeenVersion(otherSide, 'own.id', '0')}
    );
    DELETE FROM ${side}.sessions WHERE id IN ${side}SupersededExams;`,
);

/** An exam that both sides submitted has two results. The later one becomes an exam of its own. */
const SEPARATE_SUBMISSIONS = repeatForSides(
  (side, otherSide) => `
    CREATE TABLE incoming.${side}LaterExams AS
    SELECT id AS oldId, ${deriveCopyId('id', 'own.finishedAt')} AS newId
    FROM ${side}.sessions AS own JOIN ${otherSide}.sessions AS other USING (id)
    WHERE own.mode = 'exam' AND own.finishedAt > other.finishedAt;
    UPDATE ${side}.sessions SET id = newId FROM ${side}LaterExams WHERE id = oldId;
    ${['attempts', ...EXAM_TABLES]
      .map(
        (table) =>
          `UPDATE ${side}.${table} SET sessionId = newId FROM ${side}LaterExams WHERE sessionId = oldId;`,
      )
      .join('\n')}`,
);

/** A session holds one answer per question, so the later of two gets a session of its own. */
const SEPARATE_REPEATED_ANSWERS = repeatForSides(
  (side, otherSide) => `
    CREATE TABLE incoming.${side}LaterAttempts AS
    SELECT own.id FROM ${side}.attempts AS own JOIN ${otherSide}.attempts AS other USING (sessionId, questionId)
    WHERE (own.answeredAt, own.id) > (other.answeredAt, other.id);
    INSERT OR IGNORE INTO ${side}.sessions (id, mode, startedAt, finishedAt, correctCount, activeMs, questionIds)
    SELECT id, 'retry', answeredAt, answeredAt, correct, 0, json_array(questionId)
    FROM ${side}.attempts WHERE id IN ${side}LaterAttempts;
    UPDATE ${side}.attempts SET sessionId = id WHERE id IN ${side}LaterAttempts;`,
);

const IS_FURTHER = `(excluded.activeMs, coalesce(excluded.currentQuestionId, '')) > (activeMs, coalesce(currentQuestionId, ''))`;
const IS_LATER_CHOICE = `(coalesce(excluded.answeredAt, 0), coalesce(excluded.chosen, -1)) > (coalesce(answeredAt, 0), coalesce(chosen, -1))`;

const JOIN_SESSIONS = `
  INSERT INTO main.sessions SELECT * FROM incoming.sessions WHERE TRUE ORDER BY rowid
  ON CONFLICT DO UPDATE
  SET folderId = coalesce(folderId, excluded.folderId),
      finishedAt = coalesce(min(finishedAt, excluded.finishedAt), finishedAt, excluded.finishedAt),
      activeMs = max(activeMs, excluded.activeMs),
      isDismissed = max(isDismissed, excluded.isDismissed),
      resumeOrder = coalesce(resumeOrder, excluded.resumeOrder),
      currentQuestionId = iif(${IS_FURTHER}, excluded.currentQuestionId, currentQuestionId);
  INSERT OR IGNORE INTO main.exams SELECT * FROM incoming.exams;
  INSERT OR IGNORE INTO main.examScores SELECT * FROM incoming.examScores;
  INSERT INTO main.examDrafts SELECT * FROM incoming.examDrafts WHERE TRUE
  ON CONFLICT DO UPDATE
  SET isFlagged = max(isFlagged, excluded.isFlagged),
      struckChoiceMask = struckChoiceMask & excluded.struckChoiceMask,
      ${['chosen', 'answeredAt', 'localDate'].map((column) => `${column} = iif(${IS_LATER_CHOICE}, excluded.${column}, ${column})`).join()};`;

export const MERGE_SESSIONS = [
  DELETE_SUPERSEDED_EXAMS,
  SEPARATE_SUBMISSIONS,
  SEPARATE_REPEATED_ANSWERS,
  JOIN_SESSIONS,
].join('');

/** Takes the first and the last `rowid` of the attempts to copy. */
export const COPY_ATTEMPTS = `
  INSERT INTO main.attempts SELECT * FROM incoming.attempts WHERE rowid BETWEEN ? AND ?
  ON CONFLICT (id) DO UPDATE SET isGuessed = 1 WHERE excluded.isGuessed > isGuessed`;

/** Runs once the attempts are copied. */
export const UPDATE_SESSION_TOTALS = `
  UPDATE main.sessions
  SET correctCount = (SELECT count(*) FROM main.attempts WHERE sessionId = sessions.id AND correct)
  WHERE id IN continuedSessions;
  UPDATE main.sessions SET resumeOrder = ranked.position FROM (
    SELECT sessions.id, row_number() OVER (ORDER BY max(answeredAt), sessions.id) AS position
    FROM main.sessions JOIN main.attempts ON sessionId = sessions.id
    WHERE resumeOrder IS NOT NULL AND isDismissed = 0 GROUP BY sessions.id
  ) AS ranked WHERE ranked.id = sessions.id;`;

/** Runs first. Only a session that both sides have can have gained answers. */
export const LIST_CONTINUED_SESSIONS = `
  CREATE TABLE incoming.continuedSessions AS
  SELECT id FROM main.sessions JOIN incoming.sessions USING (id);`;
