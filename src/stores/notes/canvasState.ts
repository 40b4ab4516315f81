import type { Bounds, Point, Size } from '../../domain/geometry';
import type { StrokeShape } from '../../domain/notes/noteModels';
import type { PageEdit, PageElements, PageItems } from '../../domain/notes/pageElements';
import type { Viewport } from '../../domain/notes/pageViewport';
import type { SelectionTransform } from '../../domain/notes/selectionTransform';

export interface ActiveStroke {
  /** Only the last one changes from one sample to the next. */
  segments: readonly StrokeShape[];
  /** Contains all of the ink, at any pressure. */
  bounds: Bounds;
}

export interface Selection {
  items: PageItems;
  bounds: Bounds;
}

/** What the editor shows besides the page's stored items. Positions are in page units. */
export interface CanvasState {
  /** In dp; null before the first layout. */
  size: Size | null;
  viewport: Viewport;
  /** The direction in which lifting the fingers now would turn the page. */
  pageTurn: -1 | 0 | 1;
  activeStroke: ActiveStroke | null;
  eraserPosition: Point | null;
  lassoPoints: readonly Point[] | null;
  /** Any change to the page, or of the page or the tool, clears it. */
  selection: Selection | null;
  /** Null unless the selection is being dragged. */
  selectionTransform: SelectionTransform | null;
  liftedTapeIds: ReadonlySet<string>;
}

/** What a drag works with. It stays on the page where it began. Points are in page units. */
export interface DragContext {
  /** The length of one dp. */
  unit: number;
  getElements(): PageElements;
  showState(state: Partial<CanvasState>): void;
  createId(): string;
  /** These four are the notebook's, for the drag's page. */
  commitEdit(edit: PageEdit): boolean;
  showDraft(edit: PageEdit): boolean;
  commitDraft(): void;
  discardDraft(): void;
}
