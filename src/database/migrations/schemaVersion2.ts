const SESSIONS = `
ALTER TABLE sessions ADD COLUMN currentQuestionId TEXT;
-- Rises with each answer, so that it orders sessions whatever the device's clock says.
ALTER TABLE sessions ADD COLUMN resumeOrder INTEGER;
UPDATE sessions SET resumeOrder = (SELECT max(rowid) FROM attempts WHERE sessionId = sessions.id)
WHERE finishedAt IS NULL;
DROP INDEX resumableSessions;
CREATE INDEX resumableSessions ON sessions (resumeOrder)
WHERE resumeOrder IS NOT NULL AND isDismissed = 0;
CREATE INDEX sessionsByStartTime ON sessions (startedAt);
`;

const ATTEMPTS = `
ALTER TABLE attempts ADD COLUMN isGuessed INTEGER NOT NULL DEFAULT 0;
CREATE INDEX attemptsByQuestion ON attempts (questionId, answeredAt);

-- Derived from attempts, in any insertion order. One row per question bounds the cost of readiness.
CREATE TABLE firstAttempts (
  questionId TEXT PRIMARY KEY,
  attemptId TEXT NOT NULL,
  sessionMode TEXT NOT NULL,
  answeredAt INTEGER NOT NULL,
  isKnown INTEGER NOT NULL -- correct and not guessed
) STRICT, WITHOUT ROWID;
INSERT INTO firstAttempts
SELECT questionId, attempts.id, mode, min(answeredAt), correct
FROM attempts JOIN sessions ON sessions.id = sessionId GROUP BY questionId;
CREATE TRIGGER insertFirstAttempt AFTER INSERT ON attempts BEGIN
  INSERT INTO firstAttempts
  SELECT NEW.questionId, NEW.id, mode, NEW.answeredAt, NEW.correct AND NOT NEW.isGuessed
  FROM sessions WHERE id = NEW.sessionId
  ON CONFLICT (questionId) DO UPDATE
  SET attemptId = excluded.attemptId, sessionMode = excluded.sessionMode,
      answeredAt = excluded.answeredAt, isKnown = excluded.isKnown
  WHERE excluded.answeredAt < answeredAt;
END;
CREATE TRIGGER updateFirstAttempt AFTER UPDATE OF isGuessed ON attempts BEGIN
  UPDATE firstAttempts SET isKnown = NEW.correct AND NOT NEW.isGuessed
  WHERE questionId = NEW.questionId AND attemptId = NEW.id;
END;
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
-- Bit n is set when choice n is struck out. Drafts outlive submission: the result shows their flags.
ALTER TABLE examDrafts ADD COLUMN struckChoiceMask INTEGER NOT NULL DEFAULT 0;
-- JSON array of the questions never seen before the exam started; null when that is unknown.
ALTER TABLE exams ADD COLUMN unseenQuestionIds TEXT;
`;

const WRONG_ITEMS = `
CREATE INDEX wrongItemsByQuestion ON wrongItems (questionId, status);
`;

// Each value has its own row and `changedAt`. Undoing one stores a value; no row is ever deleted.
const CARD_STATES = `
CREATE TABLE cardStatuses (
  conceptId TEXT PRIMARY KEY,
  status TEXT NOT NULL CHECK (status IN ('unread', 'read', 'known')),
  changedAt INTEGER NOT NULL,
  firstReadAt INTEGER -- null until the card has been read or known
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

const NOTE_PAGES = `
CREATE TABLE notePages (
  id TEXT PRIMARY KEY,
  noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
  position INTEGER NOT NULL
) STRICT;
CREATE INDEX notePagesByNote ON notePages (noteId, position);
-- A note's first page takes the note's ID, so that every device upgrades a note to the same rows.
INSERT INTO notePages SELECT id, id, 0 FROM notes ORDER BY rowid;

ALTER TABLE strokes RENAME TO version1Strokes;
CREATE TABLE strokes (
  id TEXT PRIMARY KEY,
  pageId TEXT NOT NULL REFERENCES notePages (id) ON DELETE CASCADE,
  tool TEXT NOT NULL CHECK (tool IN ('pen', 'highlighter')),
  color TEXT NOT NULL,
  width REAL NOT NULL,
  z INTEGER NOT NULL,
  -- The next three are derived from points, and null until the page is first read.
  metrics TEXT, -- JSON array: left, top, right, bottom and the number of points
  miniaturePath TEXT,
  path TEXT,
  points TEXT NOT NULL -- JSON array of numbers: x, y and pressure of each point in turn
) STRICT;
INSERT INTO strokes (id, pageId, tool, color, width, z, points)
SELECT id, noteId, tool, color, width, z, points FROM version1Strokes ORDER BY rowid;
DROP TABLE version1Strokes;
CREATE INDEX strokesByPage ON strokes (pageId, z);

ALTER TABLE insertedBlocks RENAME TO version1Blocks;
CREATE TABLE insertedBlocks (
  id TEXT PRIMARY KEY,
  pageId TEXT NOT NULL REFERENCES notePages (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('concept', 'question')),
  refId TEXT NOT NULL,
  x REAL NOT NULL,
  y REAL NOT NULL,
  w REAL NOT NULL,
  h REAL NOT NULL,
  z INTEGER NOT NULL,
  drawing TEXT -- JSON BlockDrawing; null in a block of schema version 1 until its page is first read
) STRICT;
INSERT INTO insertedBlocks (id, pageId, kind, refId, x, y, w, h, z)
SELECT id, noteId, kind, refId, x, y, w, h, z FROM version1Blocks ORDER BY rowid;
DROP TABLE version1Blocks;
CREATE INDEX insertedBlocksByPage ON insertedBlocks (pageId, z);

CREATE TABLE tapes (
  id TEXT PRIMARY KEY,
  pageId TEXT NOT NULL REFERENCES notePages (id) ON DELETE CASCADE,
  x REAL NOT NULL,
  y REAL NOT NULL,
  w REAL NOT NULL,
  h REAL NOT NULL,
  z INTEGER NOT NULL
) STRICT;
CREATE INDEX tapesByPage ON tapes (pageId, z);
`;

// What a merge needs to tell a change or a deletion from a record that the other device lacks.
const MERGE_HISTORY = `
ALTER TABLE wrongItems ADD COLUMN statusChangedAt INTEGER NOT NULL DEFAULT 0;
UPDATE wrongItems SET statusChangedAt = coalesce(resolvedAt, lastWrongAt);

-- The misses of a question on a date, up to deletedAt, were deleted from their folder.
CREATE TABLE wrongItemDeletions (
  date TEXT NOT NULL,
  questionId TEXT NOT NULL,
  deletedAt INTEGER NOT NULL,
  PRIMARY KEY (date, questionId)
) STRICT;
INSERT INTO wrongItemDeletions
SELECT localDate, miss.questionId, answeredAt FROM (
  SELECT localDate, questionId, answeredAt,
         row_number() OVER (PARTITION BY localDate, questionId ORDER BY answeredAt DESC) AS recency
  FROM attempts WHERE NOT correct
) AS miss
LEFT JOIN wrongFolders AS folder ON folder.date = localDate
LEFT JOIN wrongItems AS item ON item.folderId = folder.id AND item.questionId = miss.questionId
WHERE recency = coalesce(wrongCount, 0) + 1;

CREATE TABLE bookmarkChanges (
  questionId TEXT PRIMARY KEY,
  isBookmarked INTEGER NOT NULL,
  changedAt INTEGER NOT NULL
) STRICT;
INSERT INTO bookmarkChanges SELECT questionId, 1, createdAt FROM bookmarks ORDER BY rowid;

CREATE TABLE displacedMemos (
  refId TEXT NOT NULL,
  changedAt INTEGER NOT NULL,
  text TEXT NOT NULL, -- empty once discarded
  PRIMARY KEY (refId, changedAt)
) STRICT;

CREATE TABLE sharedVersions (
  recordId TEXT NOT NULL,
  version INTEGER NOT NULL,
  PRIMARY KEY (recordId, version)
) STRICT;
INSERT INTO sharedVersions SELECT id, updatedAt FROM notes ORDER BY rowid;
INSERT INTO sharedVersions SELECT id, 0 FROM sessions WHERE mode = 'exam' AND finishedAt IS NULL;
`;

const PENDING_PREFERENCES = 'CREATE TABLE pendingPreferences (json TEXT NOT NULL) STRICT;';

export const SCHEMA_VERSION_2 = [
  SESSIONS,
  ATTEMPTS,
  REVIEW_CARDS,
  EXAMS,
  WRONG_ITEMS,
  CARD_STATES,
  RECALLS,
  NOTE_PAGES,
  MERGE_HISTORY,
  PENDING_PREFERENCES,
].join('');
