export const TOOTH_VIEWS = ['facial', 'lingual', 'mesial', 'distal', 'occlusal'] as const;
export type ToothView = (typeof TOOTH_VIEWS)[number];

export const DENTAL_ARCHES = ['maxillary', 'mandibular'] as const;

export const TOOTH_DIMENSIONS = [
  'crownLength',
  'rootLength',
  'mesiodistalWidth',
  'faciolingualWidth',
  'cervicalMesiodistalWidth',
  'cervicalFaciolingualWidth',
] as const;

/** Every atlas figure has this scale, in view box units, and the same size. */
export const ATLAS_UNITS_PER_MM = 12;

export interface AtlasTooth {
  /** `tooth-` and the FDI number. */
  id: string;
  name: string;
  arch: (typeof DENTAL_ARCHES)[number];
  conceptId: string;
  /** Published averages, in millimetres. */
  dimensions: Record<(typeof TOOTH_DIMENSIONS)[number], number>;
  /** What identifies the tooth. */
  features: string[];
  figureIds: Record<ToothView, string>;
}
