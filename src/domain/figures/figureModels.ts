import type { SubjectId } from '../contentModels';
import type { Point, Size } from '../geometry';

/** `x` and `y` are the point on the labelled part. */
export interface FigureLabel extends Point {
  text: string;
  /** The centre of the pin, when a leader line joins it to the part. */
  pinX?: number;
  pinY?: number;
  /** The letter by which a question refers to the part. It replaces the pin's number. */
  marker?: string;
}

/** Text inside the figure that is always shown, such as a direction or the name of an axis. */
export interface FigureAnnotation extends Point {
  text: string;
  anchor?: 'start' | 'end';
}

/** Every length is in the units of the drawing's view box. */
export interface Figure extends Size {
  id: string;
  caption: string;
  alt: string;
  labels: FigureLabel[];
  annotations: FigureAnnotation[];
  /** SVG tags without text, in document order. */
  drawing: string[];
}

const SUBJECT_IDS_BY_PREFIX = new Map<string, SubjectId>([
  ['oa', 'oral-anatomy'],
  ['tm', 'tooth-morphology'],
  ['oh', 'oral-health'],
  ['dm', 'dental-materials'],
  ['ml', 'medical-law'],
  ['cb', 'crown-bridge'],
  ['dc', 'dental-ceramics'],
  ['cd', 'complete-dentures'],
  ['pd', 'partial-dentures'],
  ['or', 'orthodontic-appliances'],
]);

/** Returns the subject whose file holds the figure. A card may use a figure of any subject. */
export function findFigureSubjectId(figureId: string): SubjectId | undefined {
  return SUBJECT_IDS_BY_PREFIX.get(figureId.slice(0, 2));
}

export function getPinText(label: FigureLabel, labelIndex: number): string {
  return label.marker ?? String(labelIndex + 1);
}

/** Returns the figure of an unanswered question, which has only the pins that it refers to. */
export function removeUnmarkedLabels(figure: Figure): Figure {
  return { ...figure, labels: figure.labels.filter(({ marker }) => marker !== undefined) };
}
