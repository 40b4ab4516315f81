import { z } from 'zod';
import type { UserTable } from '../../database/userTables';
import {
  MAX_BLOCK_COUNT,
  MAX_PAGE_COUNT,
  MAX_STROKE_COUNT,
  MAX_TAPE_COUNT,
} from '../../domain/notes/noteModels';
import { isMemoWithinLimit } from '../../domain/annotations';
import { CARD_STATUSES } from '../../domain/concepts/cardStates';
import {
  blockDrawing,
  coordinate,
  count,
  length,
  flag,
  id,
  localDate,
  questionIdSubset,
  timestamp,
} from './columnSchemas';
import { FORMAT_VERSION_1 } from './formatVersion1';
import type { TableFormat } from './tableFormat';

const { attempts, examDrafts, exams, insertedBlocks, reviewCards, sessions, strokes, wrongItems } =
  FORMAT_VERSION_1;

const reviewCardSchema = reviewCards.rowSchema.extend({
  lastReviewedDate: localDate,
  lastMissedDate: localDate.nullable(),
});

const memoSchema = z.object({
  refId: id,
  text: z.string().refine(isMemoWithinLimit),
  changedAt: timestamp,
});

export const FORMAT_VERSION_2 = {
  ...FORMAT_VERSION_1,
  sessions: {
    ...sessions,
    rowSchema: sessions.rowSchema.extend({
      currentQuestionId: id.nullable(),
      resumeOrder: count.nullable(),
    }),
  },
  attempts: { ...attempts, rowSchema: attempts.rowSchema.extend({ isGuessed: flag }) },
  reviewCards: { ...reviewCards, rowSchema: reviewCardSchema },
  wrongItems: {
    ...wrongItems,
    rowSchema: wrongItems.rowSchema.extend({ statusChangedAt: timestamp }),
  },
  wrongItemDeletions: {
    rowSchema: z.object({ date: localDate, questionId: id, deletedAt: timestamp }),
    uniqueKeys: [['date', 'questionId']],
  },
  bookmarkChanges: {
    rowSchema: z.object({ questionId: id, isBookmarked: flag, changedAt: timestamp }),
    uniqueKeys: [['questionId']],
  },
  sharedVersions: {
    rowSchema: z.object({ recordId: id, version: timestamp }),
    uniqueKeys: [['recordId', 'version']],
  },
  cardStatuses: {
    rowSchema: z.object({
      conceptId: id,
      status: z.enum(CARD_STATUSES),
      changedAt: timestamp,
      firstReadAt: timestamp.nullable(),
    }),
    uniqueKeys: [['conceptId']],
  },
  savedCards: {
    rowSchema: z.object({ conceptId: id, isSaved: flag, changedAt: timestamp }),
    uniqueKeys: [['conceptId']],
  },
  memos: { rowSchema: memoSchema, uniqueKeys: [['refId']] },
  displacedMemos: { rowSchema: memoSchema, uniqueKeys: [['refId', 'changedAt']] },
  errorMarks: {
    rowSchema: z.object({ refId: id, isMarked: flag, changedAt: timestamp }),
    uniqueKeys: [['refId']],
  },
  recalls: {
    rowSchema: z.object({ id, conceptId: id, correct: flag, answeredAt: timestamp, localDate }),
    uniqueKeys: [['id']],
  },
  recallSchedules: {
    rowSchema: reviewCardSchema.omit({ questionId: true }).extend({ conceptId: id }),
    uniqueKeys: [['conceptId']],
  },
  exams: {
    ...exams,
    rowSchema: exams.rowSchema.extend({ unseenQuestionIds: questionIdSubset.nullable() }),
  },
  examDrafts: {
    ...examDrafts,
    rowSchema: examDrafts.rowSchema.extend({
      answeredAt: timestamp.nullable(),
      localDate: localDate.nullable(),
      struckChoiceMask: z.int().min(0).max(0b11111),
    }),
  },
  notePages: {
    rowSchema: z.object({ id, noteId: id, position: count }),
    uniqueKeys: [['id']],
    reference: { column: 'noteId', parentTable: 'notes', maxRowCount: MAX_PAGE_COUNT },
  },
  // Omits the columns that are derived from `points`.
  strokes: {
    ...strokes,
    rowSchema: strokes.rowSchema.omit({ noteId: true }).extend({ pageId: id }),
    reference: { column: 'pageId', parentTable: 'notePages', maxRowCount: MAX_STROKE_COUNT },
  },
  insertedBlocks: {
    ...insertedBlocks,
    rowSchema: insertedBlocks.rowSchema
      .omit({ noteId: true })
      .extend({ pageId: id, drawing: blockDrawing.nullable() }),
    reference: { column: 'pageId', parentTable: 'notePages', maxRowCount: MAX_BLOCK_COUNT },
  },
  tapes: {
    rowSchema: z.object({
      id,
      pageId: id,
      x: coordinate,
      y: coordinate,
      w: length,
      h: length,
      z: z.int32(),
    }),
    uniqueKeys: [['id']],
    reference: { column: 'pageId', parentTable: 'notePages', maxRowCount: MAX_TAPE_COUNT },
  },
} satisfies Record<UserTable, TableFormat>;
