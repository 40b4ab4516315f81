import type { Bounds } from '../geometry';
import type { BlockDrawing } from './blockDrawing';

// Every `…At` field is a Unix timestamp in milliseconds. Coordinates are logical page units.

export const NOTE_PAPERS = ['plain', 'lined', 'grid', 'dot'] as const;
export type NotePaper = (typeof NOTE_PAPERS)[number];

export const NOTE_BACKGROUNDS = ['white', 'cream', 'black'] as const;
export type NoteBackground = (typeof NOTE_BACKGROUNDS)[number];

export interface Note {
  id: string;
  title: string;
  paper: NotePaper;
  background: NoteBackground;
  createdAt: number;
  updatedAt: number;
  /** Relative to the document directory, whose absolute path changes between iOS app updates. */
  thumbnailPath: string | null;
}

/** The bundled record that an inserted block displays. */
export interface BlockReference {
  kind: 'concept' | 'question';
  refId: string;
}

export const PAGE_WIDTH = 840;
/** 840 × 1188 is A4's 210 × 297 mm at four units per millimetre. */
export const PAGE_HEIGHT = 1188;

export const MAX_STROKE_COUNT = 5000;
export const WARNING_STROKE_COUNT = 4500;
/** Over a minute of continuous writing at a stylus's 240 samples a second. */
export const MAX_STROKE_POINT_COUNT = 20_000;
/** An average of 400 points in each of a full page's strokes; handwriting has about 40. */
export const MAX_PAGE_POINT_COUNT = 2_000_000;
export const MAX_BLOCK_COUNT = 200;
export const MAX_TAPE_COUNT = 500;
export const MAX_PAGE_COUNT = 200;

export type StrokeTool = 'pen' | 'highlighter';

export interface StrokeStyle {
  tool: StrokeTool;
  /** The colour on white paper. Black paper displays a lighter counterpart. */
  color: string;
  width: number;
}

export interface StrokeShape extends StrokeStyle {
  /** The x, y and pressure (0–1) of each point in turn. */
  points: readonly number[];
}

/** What every item on a page has. A higher `z` lies above a lower one of the same kind. */
export interface PageItem {
  id: string;
  z: number;
}

/** Everything but `pointsJson` is derived from it, so that opening a page parses no point. */
export interface Stroke extends PageItem, StrokeStyle {
  /** The JSON text of `StrokeShape.points`. */
  pointsJson: string;
  pointCount: number;
  bounds: Bounds;
  /** The outline of a pen stroke, or the centre line of a highlighter stroke. */
  path: string;
  /** A coarse centre line. */
  miniaturePath: string;
}

export interface Frame {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** A block before it has a position. */
export interface BlockSource extends BlockReference {
  drawing: BlockDrawing;
}

export interface InsertedBlock extends PageItem, Frame, BlockSource {}

export interface Tape extends PageItem, Frame {}

export function getFrameBounds({ x, y, w, h }: Frame): Bounds {
  return { left: x, top: y, right: x + w, bottom: y + h };
}

export type PaperSettings = Pick<Note, 'paper' | 'background'>;

/** The fields of a note that the user chooses. */
export type NoteSettings = Pick<Note, 'title' | 'paper' | 'background'>;
