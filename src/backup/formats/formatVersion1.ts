import { State } from 'ts-fsrs';
import { z } from 'zod';
import { EXAM_SCOPES } from '../../domain/exam/exam';
import {
  MAX_BLOCK_COUNT,
  MAX_STROKE_COUNT,
  NOTE_BACKGROUNDS,
  NOTE_PAPERS,
} from '../../domain/notes/noteModels';
import { validateTitle } from '../../domain/notes/noteTitle';
import { SESSION_MODES } from '../../domain/studyModels';
import {
  choiceIndex,
  coordinate,
  count,
  durationMs,
  flag,
  id,
  length,
  localDate,
  points,
  questionIds,
  stability,
  subjectId,
  timestamp,
} from './columnSchemas';
import type { TableFormats } from './tableFormat';

/**
 * Released: it must keep accepting every file that it accepts now. A question or card ID need not
 * exist in the installed content. `notes.thumbnailPath` is omitted, as the images are not exported.
 */
export const FORMAT_VERSION_1 = {
  wrongFolders: {
    rowSchema: z.object({ id, date: localDate, createdAt: timestamp }),
    uniqueKeys: [['id'], ['date']],
  },
  wrongItems: {
    rowSchema: z.object({
      id,
      folderId: id,
      questionId: id,
      status: z.enum(['unresolved', 'resolved']),
      wrongCount: count.min(1),
      lastWrongAt: timestamp,
      resolvedAt: timestamp.nullable(),
    }),
    uniqueKeys: [['id'], ['folderId', 'questionId']],
    reference: { column: 'folderId', parentTable: 'wrongFolders' },
  },
  sessions: {
    rowSchema: z.object({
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
    uniqueKeys: [['id']],
    reference: { column: 'folderId', parentTable: 'wrongFolders' },
  },
  attempts: {
    rowSchema: z.object({
      id,
      sessionId: id,
      questionId: id,
      subjectId,
      chosen: choiceIndex,
      correct: flag,
      answeredAt: timestamp,
      localDate,
    }),
    uniqueKeys: [['id'], ['sessionId', 'questionId']],
    reference: { column: 'sessionId', parentTable: 'sessions' },
  },
  bookmarks: {
    rowSchema: z.object({ questionId: id, createdAt: timestamp }),
    uniqueKeys: [['questionId']],
  },
  reviewCards: {
    rowSchema: z.object({
      questionId: id,
      dueAt: timestamp,
      stability,
      difficulty: z.number().min(1).max(10),
      reviewCount: count,
      lapseCount: count,
      state: z.enum(State),
      lastReviewedAt: timestamp,
    }),
    uniqueKeys: [['questionId']],
  },
  exams: {
    rowSchema: z.object({
      sessionId: id,
      scope: z.enum(EXAM_SCOPES),
      timeLimitMs: count.min(1),
    }),
    uniqueKeys: [['sessionId']],
    reference: { column: 'sessionId', parentTable: 'sessions' },
  },
  examDrafts: {
    rowSchema: z.object({
      sessionId: id,
      questionId: id,
      chosen: choiceIndex.nullable(),
      isFlagged: flag,
    }),
    uniqueKeys: [['sessionId', 'questionId']],
    reference: { column: 'sessionId', parentTable: 'exams' },
  },
  examScores: {
    rowSchema: z
      .object({ sessionId: id, subjectId, questionCount: count.min(1), correctCount: count })
      .refine((score) => score.correctCount <= score.questionCount, { path: ['correctCount'] }),
    uniqueKeys: [['sessionId', 'subjectId']],
    reference: { column: 'sessionId', parentTable: 'exams' },
  },
  notes: {
    rowSchema: z.object({
      id,
      title: z.string().refine((title) => validateTitle(title) === null),
      paper: z.enum(NOTE_PAPERS),
      background: z.enum(NOTE_BACKGROUNDS),
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
    uniqueKeys: [['id']],
  },
  strokes: {
    rowSchema: z.object({
      id,
      noteId: id,
      tool: z.enum(['pen', 'highlighter']),
      color: z.string().regex(/^#[\da-f]{6}$/i),
      width: length,
      z: z.int32(),
      points,
    }),
    uniqueKeys: [['id']],
    reference: { column: 'noteId', parentTable: 'notes', maxRowCount: MAX_STROKE_COUNT },
  },
  insertedBlocks: {
    rowSchema: z.object({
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
    uniqueKeys: [['id']],
    reference: { column: 'noteId', parentTable: 'notes', maxRowCount: MAX_BLOCK_COUNT },
  },
} satisfies TableFormats;
