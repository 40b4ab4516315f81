import { State } from 'ts-fsrs';
import { z } from 'zod';
import type { UserTable } from '../database/userTables';
import { SUBJECT_IDS } from '../domain/contentModels';
import { EXAM_SCOPES } from '../domain/exam/exam';
import { NOTE_BACKGROUNDS, NOTE_PAPERS, PAGE_HEIGHT } from '../domain/notes/noteModels';
import { validateTitle } from '../domain/notes/noteTitle';
import { SESSION_MODES } from '../domain/studyModels';

export const BACKUP_FORMAT = 'cuspid-backup';
export const BACKUP_FORMAT_VERSION = 1;

/** Holds ten years of daily study (96 MB) and 95 notes of 5,000 strokes (4.1 MB each). */
export const MAX_BACKUP_MEGABYTES = 500;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Keeps a date, and any review date calculated from it, within four-digit years. */
const MAX_TIMESTAMP = Date.UTC(9000, 0);
/** ts-fsrs throws on a lower stability, and on a difficulty below 1. */
const MIN_STABILITY = 0.001;
/** Far beyond the page, yet small enough for the renderers' 32-bit floats. */
const MAX_COORDINATE = 100 * PAGE_HEIGHT;

// IDs are used as object keys, where a name such as "constructor" would match an inherited value.
const id = z.string().refine((text) => /^[\w-]{1,64}$/.test(text) && !(text in Object.prototype));
const timestamp = z.int().min(0).max(MAX_TIMESTAMP);
const localDate = z.iso.date();
const count = z.int32().min(0);
const durationMs = z.int().min(0).max(MAX_TIMESTAMP);
const flag = z.literal([0, 1]);
const subjectId = z.enum(SUBJECT_IDS);
const choiceIndex = z.int().min(0).max(4);
const coordinate = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);
const length = z.number().positive().max(MAX_COORDINATE);

/** A column that holds the JSON text of an array. The text is restored unchanged. */
function defineJsonArray(isValid: (elements: unknown[]) => boolean) {
  return z.string().refine((text) => {
    try {
      const value: unknown = JSON.parse(text);
      return Array.isArray(value) && value.length > 0 && isValid(value);
    } catch {
      return false;
    }
  });
}

const questionIds = defineJsonArray(
  (ids) => new Set(ids).size === ids.length && ids.every((value) => typeof value === 'string'),
);

// A schema call for each of millions of numbers would dominate the duration of a restore.
const points = defineJsonArray(
  (values) =>
    values.length % 3 === 0 &&
    values.every((value) => typeof value === 'number' && Math.abs(value) <= MAX_COORDINATE),
);

/** The members of a backup beside its tables. */
export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  createdAt: timestamp,
  appVersion: z.string(),
  contentVersion: z.string(),
  preferences: z.record(z.string(), z.unknown()),
});
export type BackupHeader = z.infer<typeof headerSchema>;

/**
 * The columns of each table in a backup. A question or card ID need not exist in the installed
 * content. `notes.thumbnailPath` is omitted, because the image files are not exported.
 */
export const ROW_SCHEMAS = {
  wrongFolders: z.object({ id, date: localDate, createdAt: timestamp }),
  wrongItems: z.object({
    id,
    folderId: id,
    questionId: id,
    status: z.enum(['unresolved', 'resolved']),
    wrongCount: count.min(1),
    lastWrongAt: timestamp,
    resolvedAt: timestamp.nullable(),
  }),
  sessions: z.object({
    id,
    mode: z.enum(SESSION_MODES),
    subjectId: subjectId.nullable(),
    folderId: id.nullable(),
    startedAt: timestamp,
    finishedAt: timestamp.nullable(),
    correctCount: count,
    activeMs: durationMs,
    isDismissed: flag,
    questionIds,
  }),
  attempts: z.object({
    id,
    sessionId: id,
    questionId: id,
    subjectId,
    chosen: choiceIndex,
    correct: flag,
    answeredAt: timestamp,
    localDate,
  }),
  bookmarks: z.object({ questionId: id, createdAt: timestamp }),
  reviewCards: z.object({
    questionId: id,
    dueAt: timestamp,
    stability: z.number().min(MIN_STABILITY),
    difficulty: z.number().min(1).max(10),
    reviewCount: count,
    lapseCount: count,
    state: z.enum(State),
    lastReviewedAt: timestamp,
  }),
  exams: z.object({
    sessionId: id,
    scope: z.enum(EXAM_SCOPES),
    timeLimitMs: count.min(1),
  }),
  examDrafts: z.object({
    sessionId: id,
    questionId: id,
    chosen: choiceIndex.nullable(),
    isFlagged: flag,
  }),
  examScores: z
    .object({ sessionId: id, subjectId, questionCount: count.min(1), correctCount: count })
    .refine((score) => score.correctCount <= score.questionCount, { path: ['correctCount'] }),
  notes: z.object({
    id,
    title: z.string().refine((title) => validateTitle(title) === null),
    paper: z.enum(NOTE_PAPERS),
    background: z.enum(NOTE_BACKGROUNDS),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  strokes: z.object({
    id,
    noteId: id,
    tool: z.enum(['pen', 'highlighter']),
    color: z.string().regex(/^#[\da-f]{6}$/i),
    width: length,
    z: z.int32(),
    points,
  }),
  insertedBlocks: z.object({
    id,
    noteId: id,
    kind: z.enum(['concept', 'question']),
    refId: id,
    x: coordinate,
    y: coordinate,
    w: length,
    h: length,
    z: z.int32(),
  }),
} satisfies Record<UserTable, z.ZodObject>;
