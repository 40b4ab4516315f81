import { z } from 'zod';
import { SUBJECT_IDS } from '../../domain/contentModels';
import { blockDrawingSchema } from '../../domain/notes/blockDrawing';
import { MAX_STROKE_POINT_COUNT, PAGE_HEIGHT } from '../../domain/notes/noteModels';

/** Keeps a date, and any review date calculated from it, within four-digit years. */
const MAX_TIMESTAMP = Date.UTC(9000, 0);
/** ts-fsrs throws on a lower stability, and on a difficulty below 1. */
const MIN_STABILITY = 0.001;
/** Far beyond the page, yet small enough for the renderers' 32-bit floats. */
const MAX_COORDINATE = 100 * PAGE_HEIGHT;

// IDs are used as object keys, where a name such as "constructor" would match an inherited value.
export const id = z
  .string()
  .refine((text) => /^[\w-]{1,64}$/.test(text) && !(text in Object.prototype));
export const timestamp = z.int().min(0).max(MAX_TIMESTAMP);
export const localDate = z.iso.date();
export const count = z.int32().min(0);
export const durationMs = z.int().min(0).max(MAX_TIMESTAMP);
export const flag = z.literal([0, 1]);
export const subjectId = z.enum(SUBJECT_IDS);
export const choiceIndex = z.int().min(0).max(4);
export const coordinate = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);
export const stability = z.number().min(MIN_STABILITY);
export const length = z.number().positive().max(MAX_COORDINATE);

/** A column that holds JSON text. The text is restored unchanged. */
function defineJson(isValid: (value: unknown) => boolean) {
  return z.string().refine((text) => {
    try {
      return isValid(JSON.parse(text));
    } catch {
      return false;
    }
  });
}

function defineJsonArray(isValid: (elements: unknown[]) => boolean) {
  return defineJson((value) => Array.isArray(value) && value.length > 0 && isValid(value));
}

export const blockDrawing = defineJson((value) => blockDrawingSchema.safeParse(value).success);

export const questionIds = defineJsonArray(
  (ids) => new Set(ids).size === ids.length && ids.every((value) => typeof value === 'string'),
);

/** Unlike `questionIds`, it may be empty. */
export const questionIdSubset = defineJson((value) => z.array(z.string()).safeParse(value).success);

// A schema call for each of millions of numbers would dominate the duration of a restore.
export const points = defineJsonArray(
  (values) =>
    values.length % 3 === 0 &&
    values.length <= 3 * MAX_STROKE_POINT_COUNT &&
    values.every((value) => typeof value === 'number' && Math.abs(value) <= MAX_COORDINATE),
);
