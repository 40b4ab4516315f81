import { z } from 'zod';
import {
  DENTAL_ARCHES,
  TOOTH_DIMENSIONS,
  TOOTH_VIEWS,
  type AtlasTooth,
} from '../domain/figures/atlas';
import type { Figure } from '../domain/figures/figureModels';

const text = z.string().min(1);
const positionedText = z.object({ text, x: z.number(), y: z.number() });

export const figureSchema: z.ZodType<Figure> = z.object({
  id: text,
  caption: text,
  alt: text,
  width: z.number().positive(),
  height: z.number().positive(),
  labels: z.array(
    positionedText.extend({
      pinX: z.number().optional(),
      pinY: z.number().optional(),
      marker: text.optional(),
    }),
  ),
  annotations: z.array(positionedText.extend({ anchor: z.enum(['start', 'end']).optional() })),
  drawing: z.array(text).min(1),
});

export const atlasToothSchema: z.ZodType<AtlasTooth> = z.object({
  id: text,
  name: text,
  arch: z.enum(DENTAL_ARCHES),
  conceptId: text,
  dimensions: z.record(z.enum(TOOTH_DIMENSIONS), z.number().positive()),
  features: z.array(text).min(1),
  figureIds: z.record(z.enum(TOOTH_VIEWS), text),
});
