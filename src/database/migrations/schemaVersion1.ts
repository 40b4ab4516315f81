// Columns are named after the model fields, so that a row needs no renaming.
export const SCHEMA_VERSION_1 = `
CREATE TABLE wrongFolders (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE wrongItems (
  id TEXT PRIMARY KEY,
  folderId TEXT NOT NULL REFERENCES wrongFolders (id) ON DELETE CASCADE,
  questionId TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('unresolved', 'resolved')),
  wrongCount INTEGER NOT NULL,
  lastWrongAt INTEGER NOT NULL,
  resolvedAt INTEGER,
  UNIQUE (folderId, questionId)
) STRICT;
CREATE INDEX wrongItemsByStatus ON wrongItems (status, folderId);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  mode TEXT NOT NULL,
  subjectId TEXT,
  folderId TEXT REFERENCES wrongFolders (id) ON DELETE SET NULL,
  startedAt INTEGER NOT NULL,
  finishedAt INTEGER,
  correctCount INTEGER NOT NULL,
  activeMs INTEGER NOT NULL,
  isDismissed INTEGER NOT NULL DEFAULT 0,
  questionIds TEXT NOT NULL -- JSON array
) STRICT;
CREATE INDEX sessionsByFolder ON sessions (folderId) WHERE folderId IS NOT NULL;
CREATE INDEX examSessions ON sessions (finishedAt) WHERE mode = 'exam';
CREATE INDEX resumableSessions ON sessions (startedAt) WHERE finishedAt IS NULL AND isDismissed = 0;

CREATE TABLE attempts (
  id TEXT PRIMARY KEY,
  sessionId TEXT NOT NULL REFERENCES sessions (id),
  questionId TEXT NOT NULL,
  subjectId TEXT NOT NULL,
  chosen INTEGER NOT NULL,
  correct INTEGER NOT NULL,
  answeredAt INTEGER NOT NULL,
  localDate TEXT NOT NULL,
  UNIQUE (sessionId, questionId)
) STRICT;
CREATE INDEX attemptsByDate ON attempts (localDate, subjectId, questionId, correct);

-- Derived from attempts. One row per question bounds the cost of all-time totals.
CREATE TABLE questionTotals (
  questionId TEXT PRIMARY KEY,
  subjectId TEXT NOT NULL,
  attemptCount INTEGER NOT NULL,
  correctCount INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE TRIGGER updateQuestionTotals AFTER INSERT ON attempts BEGIN
  INSERT INTO questionTotals VALUES (NEW.questionId, NEW.subjectId, 1, NEW.correct)
  ON CONFLICT (questionId) DO UPDATE
  SET attemptCount = attemptCount + 1, correctCount = correctCount + NEW.correct;
END;

-- Derived from attempts. One row per day bounds the cost of the streak.
CREATE TABLE studyDays (
  localDate TEXT PRIMARY KEY
) STRICT, WITHOUT ROWID;
CREATE TRIGGER updateStudyDays AFTER INSERT ON attempts BEGIN
  INSERT INTO studyDays VALUES (NEW.localDate) ON CONFLICT DO NOTHING;
END;

CREATE TABLE bookmarks (
  questionId TEXT PRIMARY KEY,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE reviewCards (
  questionId TEXT PRIMARY KEY,
  dueAt INTEGER NOT NULL,
  stability REAL NOT NULL,
  difficulty REAL NOT NULL,
  reviewCount INTEGER NOT NULL,
  lapseCount INTEGER NOT NULL,
  state INTEGER NOT NULL,
  lastReviewedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX reviewCardsByDueTime ON reviewCards (dueAt, questionId);

CREATE TABLE exams (
  sessionId TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  scope TEXT NOT NULL CHECK (scope IN ('full', 'foundations', 'law', 'technology')),
  timeLimitMs INTEGER NOT NULL
) STRICT;

-- The changeable answers of an exam. Submission turns them into attempts and deletes them.
CREATE TABLE examDrafts (
  sessionId TEXT NOT NULL REFERENCES exams (sessionId) ON DELETE CASCADE,
  questionId TEXT NOT NULL,
  chosen INTEGER,
  isFlagged INTEGER NOT NULL,
  PRIMARY KEY (sessionId, questionId)
) STRICT;

-- Written at submission, so that a content update does not change an earlier result.
CREATE TABLE examScores (
  sessionId TEXT NOT NULL REFERENCES exams (sessionId) ON DELETE CASCADE,
  subjectId TEXT NOT NULL,
  questionCount INTEGER NOT NULL,
  correctCount INTEGER NOT NULL,
  PRIMARY KEY (sessionId, subjectId)
) STRICT;

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  paper TEXT NOT NULL CHECK (paper IN ('plain', 'lined', 'grid', 'dot')),
  background TEXT NOT NULL CHECK (background IN ('white', 'cream', 'black')),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  thumbnailPath TEXT
) STRICT;

CREATE TABLE strokes (
  id TEXT PRIMARY KEY,
  noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
  tool TEXT NOT NULL CHECK (tool IN ('pen', 'highlighter')),
  color TEXT NOT NULL,
  width REAL NOT NULL,
  z INTEGER NOT NULL,
  points TEXT NOT NULL -- JSON array of numbers: x, y and pressure of each point in turn
) STRICT;
CREATE INDEX strokesByNote ON strokes (noteId, z);

CREATE TABLE insertedBlocks (
  id TEXT PRIMARY KEY,
  noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('concept', 'question')),
  refId TEXT NOT NULL,
  x REAL NOT NULL,
  y REAL NOT NULL,
  w REAL NOT NULL,
  h REAL NOT NULL,
  z INTEGER NOT NULL
) STRICT;
CREATE INDEX insertedBlocksByNote ON insertedBlocks (noteId, z);
`;
