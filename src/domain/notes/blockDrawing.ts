import { z } from 'zod';

/** The `version1…` fonts are those of the blocks that release 1.0 inserted. */
const BLOCK_FONTS = ['medium', 'bold', 'version1Medium', 'version1Bold', 'version1Title'] as const;
export type BlockFont = (typeof BLOCK_FONTS)[number];

// Each is far above what a block of one page can hold.
const MAX_LENGTH = 200_000;
const MAX_ITEM_COUNT = 2000;
const MAX_TEXT_LENGTH = 2000;
const MAX_MARKUP_LENGTH = 200_000;

const offset = z.number().min(-MAX_LENGTH).max(MAX_LENGTH);
const length = z.number().positive().max(MAX_LENGTH);
const frame = z.object({ x: offset, y: offset, width: length, height: length });

const textRunSchema = z.object({
  text: z.string().max(MAX_TEXT_LENGTH),
  font: z.enum(BLOCK_FONTS),
  isKeyTerm: z.boolean().optional(),
});

/** `y` is the baseline. */
const textLineSchema = z.object({
  x: offset,
  y: offset,
  width: offset,
  fontSize: length,
  runs: z.array(textRunSchema).max(MAX_ITEM_COUNT),
});

/**
 * A block as it was laid out at insertion, which no later content or language changes. Positions are
 * relative to its top left corner; a resized block scales the drawing as a whole.
 */
export const blockDrawingSchema = z.object({
  width: length,
  height: length,
  lines: z.array(textLineSchema).max(MAX_ITEM_COUNT),
  cells: z.array(frame.extend({ isHeader: z.boolean() })).max(MAX_ITEM_COUNT),
  /** `markup` is in the figure's own units, which `scale` converts to those of the drawing. */
  figures: z
    .array(frame.extend({ scale: length, markup: z.string().max(MAX_MARKUP_LENGTH) }))
    .max(MAX_ITEM_COUNT),
});

export type BlockDrawing = z.infer<typeof blockDrawingSchema>;
export type TextLine = z.infer<typeof textLineSchema>;
export type TextRun = z.infer<typeof textRunSchema>;

export function getDrawingText({ lines }: BlockDrawing): string {
  return lines.map(({ runs }) => runs.map(({ text }) => text).join('')).join(' ');
}
