import { z } from 'zod';
import {
  EXAM_PAPERS,
  SUBJECT_IDS,
  type ConceptCard,
  type ContentMeta,
  type Question,
  type Subject,
} from '../domain/contentModels';

const text = z.string().min(1);
const subjectId = z.enum(SUBJECT_IDS);
const conceptId = z.string().regex(/^c-[a-z]{2}-\d{4}$/);

export const metaSchema: z.ZodType<ContentMeta> = z.object({
  version: text,
  cardCount: z.int().nonnegative(),
  questionCount: z.int().nonnegative(),
});

export const subjectSchema: z.ZodType<Subject> = z.object({
  id: subjectId,
  name: text,
  order: z.int(),
  paper: z.enum(EXAM_PAPERS),
  examQuestionCount: z.int().positive(),
});

export const questionSchema: z.ZodType<Question> = z
  .object({
    id: z.string().regex(/^q-[a-z]{2}-\d{4}$/),
    subjectId,
    conceptId,
    type: z.enum(['mcq', 'ox']),
    stem: text,
    choices: z.array(text).max(5),
    answer: z.int().nonnegative(),
    explanation: text,
    imageAsset: text.nullish(),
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

export const conceptCardSchema: z.ZodType<ConceptCard> = z
  .object({
    id: conceptId,
    subjectId,
    topic: text,
    title: text,
    koreanTerm: text,
    definition: text,
    characteristics: z.array(text).min(3).max(7),
    example: text,
    simplyPut: text,
    tables: z.array(tableSchema),
    needsCheck: z.boolean(),
    checkNote: text.nullish(),
    legalBasis: text.optional(),
  })
  .refine(({ needsCheck, checkNote }) => !needsCheck || checkNote, {
    path: ['checkNote'],
    error: 'Required when needsCheck is true',
  });
