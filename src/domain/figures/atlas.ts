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

export const ATLAS_SUBJECT_ID = 'tooth-morphology';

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
  /** Each view has one scale for all teeth; that of the occlusal view is doubled. */
  figureIds: Record<ToothView, string>;
}
