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

// Each value has its own row and `changedAt`. Undoing one stores a value; no row is ever deleted.
const CARD_STATES = `
CREATE TABLE cardStatuses (
  conceptId TEXT PRIMARY KEY,
  status TEXT NOT NULL CHECK (status IN ('unread', 'read', 'known')),
  changedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE savedCards (
  conceptId TEXT PRIMARY KEY,
  isSaved INTEGER NOT NULL,
  changedAt INTEGER NOT NULL
) STRICT;

-- refId is the ID of a concept card or a question.
CREATE TABLE memos (
  refId TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  changedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE errorMarks (
  refId TEXT PRIMARY KEY,
  isMarked INTEGER NOT NULL,
  changedAt INTEGER NOT NULL
) STRICT;
`;

const RECALLS = `
CREATE TABLE recalls (
  id TEXT PRIMARY KEY,
  conceptId TEXT NOT NULL,
  correct INTEGER NOT NULL,
  answeredAt INTEGER NOT NULL,
  localDate TEXT NOT NULL
) STRICT;
CREATE INDEX recallsByDate ON recalls (localDate);

CREATE TABLE recallSchedules (
  conceptId TEXT PRIMARY KEY,
  dueAt INTEGER NOT NULL,
  stability REAL NOT NULL,
  difficulty REAL NOT NULL,
  reviewCount INTEGER NOT NULL,
  lapseCount INTEGER NOT NULL,
  state INTEGER NOT NULL,
  lastReviewedAt INTEGER NOT NULL,
  lastReviewedDate TEXT NOT NULL,
  lastMissedDate TEXT
) STRICT;
`;

export const SCHEMA_VERSION_2 = [SESSIONS, REVIEW_CARDS, EXAMS, CARD_STATES, RECALLS].join('');
