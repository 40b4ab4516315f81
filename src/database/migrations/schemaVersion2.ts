const SESSIONS = `
ALTER TABLE sessions ADD COLUMN currentQuestionId TEXT;
-- Rises with each answer, so that it orders sessions whatever the device's clock says.
ALTER TABLE sessions ADD COLUMN resumeOrder INTEGER;
UPDATE sessions SET resumeOrder = (SELECT max(rowid) FROM attempts WHERE sessionId = sessions.id)
WHERE finishedAt IS NULL;
DROP INDEX resumableSessions;
CREATE INDEX resumableSessions ON sessions (resumeOrder)
WHERE resumeOrder IS NOT NULL AND isDismissed = 0;
`;

const REVIEW_CARDS = `
ALTER TABLE reviewCards ADD COLUMN lastReviewedDate TEXT NOT NULL DEFAULT '';
ALTER TABLE reviewCards ADD COLUMN lastMissedDate TEXT;
UPDATE reviewCards SET lastReviewedDate = date(lastReviewedAt / 1000, 'unixepoch');
UPDATE reviewCards SET lastReviewedDate = dates.reviewedDate, lastMissedDate = dates.missedDate
FROM (
  SELECT questionId, max(localDate) AS reviewedDate,
         max(localDate) FILTER (WHERE correct = 0) AS missedDate
  FROM attempts GROUP BY questionId
) AS dates WHERE dates.questionId = reviewCards.questionId;
`;

const EXAMS = `
-- Null in a draft of schema version 1, which takes the time of submission.
ALTER TABLE examDrafts ADD COLUMN answeredAt INTEGER;
ALTER TABLE examDrafts ADD COLUMN localDate TEXT;
`;

export const SCHEMA_VERSION_2 = [SESSIONS, REVIEW_CARDS, EXAMS].join('');
