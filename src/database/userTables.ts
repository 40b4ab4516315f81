/** Every table of user records. A table precedes those that reference it. */
export const USER_TABLES = [
  'wrongFolders',
  'wrongItems',
  'wrongItemDeletions',
  'sessions',
  'attempts',
  'bookmarks',
  'bookmarkChanges',
  'reviewCards',
  'cardStatuses',
  'savedCards',
  'memos',
  'displacedMemos',
  'errorMarks',
  'recalls',
  'recallSchedules',
  'exams',
  'examDrafts',
  'examScores',
  'notes',
  'notePages',
  'strokes',
  'insertedBlocks',
  'tapes',
  'sharedVersions',
] as const;
export type UserTable = (typeof USER_TABLES)[number];

/** Triggers fill these from `attempts`, so a backup omits them. */
export const DERIVED_TABLES = ['questionTotals', 'studyDays', 'firstAttempts'] as const;

/** Holds no record; see `UserStorage`. */
export const LOCAL_TABLES = ['pendingPreferences'] as const;
