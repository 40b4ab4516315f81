/** Selects the rows that only one of two queries returns. */
function selectDifference(first, second) {
  return `SELECT * FROM (${first} EXCEPT ${second}) UNION ALL SELECT * FROM (${second} EXCEPT ${first})`;
}

const MISSES = `(SELECT localDate AS date, questionId, count(*) AS missCount FROM attempts
  WHERE NOT correct GROUP BY localDate, questionId)`;
const FILED_ITEMS = `(SELECT date, questionId, wrongCount FROM wrongItems
  JOIN wrongFolders ON wrongFolders.id = folderId)`;

/** Each query selects the rows that break its invariant. */
const VIOLATION_QUERIES = {
  'foreign keys hold': 'PRAGMA foreign_key_check',
  'questionTotals follows from attempts': selectDifference(
    'SELECT questionId, attemptCount, correctCount FROM questionTotals',
    'SELECT questionId, count(*), sum(correct) FROM attempts GROUP BY questionId',
  ),
  'studyDays follows from attempts': selectDifference(
    'SELECT localDate FROM studyDays',
    'SELECT localDate FROM attempts',
  ),
  'firstAttempts has the earliest time of each question': selectDifference(
    'SELECT questionId, answeredAt FROM firstAttempts',
    'SELECT questionId, min(answeredAt) FROM attempts GROUP BY questionId',
  ),
  'firstAttempts agrees with its attempt': `SELECT * FROM firstAttempts WHERE isKnown IS NOT (
    SELECT correct AND NOT isGuessed FROM attempts WHERE id = attemptId)`,
  'exactly the answered questions are scheduled': selectDifference(
    'SELECT questionId FROM reviewCards',
    'SELECT questionId FROM attempts',
  ),
  'exactly the recalled cards are scheduled': selectDifference(
    'SELECT conceptId FROM recallSchedules',
    'SELECT conceptId FROM recalls',
  ),
  'a session counts its correct attempts': `SELECT * FROM sessions WHERE correctCount != (
    SELECT total(correct) FROM attempts WHERE sessionId = sessions.id)`,
  'a session has no negative duration': 'SELECT * FROM sessions WHERE activeMs < 0',
  "an attempt is at one of its session's questions": `SELECT attempts.* FROM attempts
    JOIN sessions ON sessions.id = sessionId
    WHERE questionId NOT IN (SELECT value FROM json_each(questionIds))`,
  'exactly the finished exams have their score': selectDifference(
    'SELECT sessionId, sum(correctCount) FROM examScores GROUP BY sessionId',
    "SELECT id, correctCount FROM sessions WHERE mode = 'exam' AND finishedAt IS NOT NULL",
  ),
  'wrongCount is at most the misses of its date': `SELECT * FROM ${FILED_ITEMS}
    LEFT JOIN ${MISSES} USING (date, questionId)
    WHERE wrongCount NOT BETWEEN 1 AND coalesce(missCount, 0)`,
  'every miss is filed, unless its item was deleted': `SELECT * FROM ${MISSES}
    LEFT JOIN ${FILED_ITEMS} USING (date, questionId)
    LEFT JOIN wrongItemDeletions USING (date, questionId)
    WHERE deletedAt IS NULL AND wrongCount IS NOT missCount`,
  'exactly the resolved items have resolvedAt': `SELECT * FROM wrongItems
    WHERE (status = 'resolved') != (resolvedAt IS NOT NULL)`,
  'no folder is empty':
    'SELECT * FROM wrongFolders WHERE id NOT IN (SELECT folderId FROM wrongItems)',
  'every note has a page': 'SELECT * FROM notes WHERE id NOT IN (SELECT noteId FROM notePages)',
};

function isInTransaction({ execute }) {
  try {
    execute('BEGIN; COMMIT');
    return false;
  } catch {
    return true;
  }
}

/** Returns `{ invariant, rows }` for each broken invariant, or none during a transaction. */
export function listViolations(databaseFile) {
  if (isInTransaction(databaseFile)) return [];
  return Object.entries(VIOLATION_QUERIES)
    .map(([invariant, sql]) => ({ invariant, rows: databaseFile.queryRows(sql) }))
    .filter(({ rows }) => rows.length > 0);
}
