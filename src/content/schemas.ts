import { z } from 'zod';
import {
  EXAM_PAPERS,
  SUBJECT_IDS,
  type CardOutline,
  type ConceptCard,
  type ContentMeta,
  type Question,
  type QuestionOutline,
  type Subject,
} from '../domain/contentModels';

// The outlines of all records are validated before the first screen, so they check types only.
// The ranges and formats are in the full schemas, which run for one record at a time.

const text = z.string().min(1);
const subjectId = z.enum(SUBJECT_IDS);

export const metaSchema: z.ZodType<ContentMeta> = z.object({
  version: text,
  cardCount: z.int().nonnegative(),
  questionCount: z.int().nonnegative(),
});

export const subjectSchema: z.ZodType<Subject> = z.object({
  id: subjectId,
  order: z.int(),
  paper: z.enum(EXAM_PAPERS),
  examQuestionCount: z.int().positive(),
});

/** The name of a subject or a topic. */
export const namedRecordSchema = z.object({ id: text, name: text });

export const questionOutlineSchema = z.object({
  id: z.string(),
  subjectId,
  conceptId: z.string(),
  type: z.enum(['mcq', 'ox']),
  answer: z.number(),
  isStatement: z.boolean().optional(),
  imageAsset: z.string().nullish(),
}) satisfies z.ZodType<QuestionOutline>;

export const questionSchema: z.ZodType<Question> = questionOutlineSchema
  .extend({
    id: z.string().regex(/^q-[a-z]{2}-\d{4}$/),
    answer: z.int().nonnegative(),
    stem: text,
    choices: z.array(text).max(5),
    choiceNotes: z.array(z.string()).optional(),
    explanation: text,
    imageAlt: text.optional(),
  })
  .refine(({ type, choices }) => (type === 'ox' ? choices.length === 0 : choices.length >= 4), {
    path: ['choices'],
    error: 'Expected 4 or 5 choices for type "mcq" and none for type "ox"',
  })
  .refine(({ type, choices, answer }) => answer < (type === 'ox' ? 2 : choices.length), {
    path: ['answer'],
    error: 'Index is out of range',
  })
  .refine(({ imageAsset, imageAlt }) => !imageAsset || imageAlt, {
    path: ['imageAlt'],
    error: 'Required when imageAsset is set',
  });

const tableSchema = z
  .object({ caption: text, headers: z.array(text).min(2), rows: z.array(z.array(text)).min(1) })
  .refine(({ headers, rows }) => rows.every((row) => row.length === headers.length), {
    path: ['rows'],
    error: 'Expected one cell per header in every row',
  });

export const cardOutlineSchema = z.object({
  id: z.string(),
  subjectId,
  topicId: z.string(),
  examFrequency: z.number(),
  needsCheck: z.boolean(),
}) satisfies z.ZodType<CardOutline>;

export const conceptCardSchema: z.ZodType<ConceptCard> = cardOutlineSchema
  .extend({
    id: z.string().regex(/^c-[a-z]{2}-\d{4}$/),
    examFrequency: z.int().nonnegative(),
    title: text,
    definition: text,
    characteristics: z.array(text).min(3).max(7),
    example: text,
    simplyPut: text,
    tables: z.array(tableSchema),
    figureIds: z.array(text),
    checkNote: text.nullish(),
    legalBasis: text.optional(),
  })
  .refine(({ needsCheck, checkNote }) => !needsCheck || checkNote, {
    path: ['checkNote'],
    error: 'Required when needsCheck is true',
  });
