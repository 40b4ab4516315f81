import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import { STORED_COLORS, STROKE_WIDTHS } from '../../domain/notes/noteStyles';
import type { Point, Size } from '../../domain/geometry';
import { MAX_STROKE_COUNT } from '../../domain/notes/noteModels';
import {
  applyPinch,
  calculateTransform,
  FITTED_VIEWPORT,
  getWritingViewport,
  isOnPage,
  toPagePoint,
  type Viewport,
} from '../../domain/notes/pageViewport';
import {
  createPointerArbiter,
  type Drag,
  type PointerArbiter,
} from '../../domain/notes/pointerArbiter';
import type { StrokePoint } from '../../domain/notes/strokeGeometry';
import { listBlockParagraphs } from './blockParagraphs';
import { t } from '../../localization/translate';
import {
  startBlockDrag,
  startEraserDrag,
  startStrokeDrag,
  type ActiveStroke,
} from './noteCanvasDrags';
import type { NotePageStore } from './notePageStore';
import type { Runtime } from '../startupStore';

// In dp, so that zooming in makes both more precise.
export const ERASER_RADIUS = 10;
const RESIZE_HANDLE_RADIUS = 28;

interface NoteCanvasState {
  /** Null before the first layout. */
  size: Size | null;
  viewport: Viewport;
  /** The stroke in progress; null between strokes. */
  activeStroke: ActiveStroke | null;
  /** In page units; null unless the eraser is down. */
  eraserPosition: Point | null;
  arbiter: PointerArbiter;
  resizeCanvas(size: Size): void;
  fitPage(): void;
  zoomToWrite(): void;
}

/** Holds the transient state of one mounted editor, and turns its pointer input into edits of `page`. */
export function createNoteCanvasStore({ stores, content }: Runtime, page: NotePageStore) {
  return createStore<NoteCanvasState>()((set, get) => {
    /** Returns false, and shows a notice, when the page cannot take another stroke. */
    function checkStrokeLimit(): boolean {
      const isBelowLimit = (page.getState().elements?.strokeCount ?? 0) < MAX_STROKE_COUNT;
      if (!isBelowLimit) stores.notice.getState().showNotice(t('notes.strokeRefused'));
      return isBelowLimit;
    }

    function startToolDrag(point: StrokePoint, scale: number): Drag | null {
      const { tool, penColor, penSize } = stores.noteTool.getState();
      if (tool === 'eraser') {
        return startEraserDrag(page, point, ERASER_RADIUS / scale, (eraserPosition) =>
          set({ eraserPosition }),
        );
      }
      if (tool === 'move') {
        return startBlockDrag(page, point, RESIZE_HANDLE_RADIUS / scale, (reference) =>
          listBlockParagraphs(content, reference),
        );
      }
      if (!isOnPage(point) || !checkStrokeLimit()) return null;
      const color = STORED_COLORS[tool === 'pen' ? penColor : tool];
      const style = { tool, color, width: STROKE_WIDTHS[tool][penSize] };
      return startStrokeDrag(
        point,
        style,
        (activeStroke) => set({ activeStroke }),
        (stroke) => {
          // An undo can fill the page during the stroke, and a restore refuses a note above the limit.
          if (checkStrokeLimit()) page.getState().addStroke(stroke);
        },
      );
    }

    const arbiter = createPointerArbiter({
      isPalmRejectionEnabled: () => stores.preference.getState().preferences.isPalmRejectionEnabled,

      startDrag(start) {
        const { viewport, size } = get();
        if (!size) return null;
        const transform = calculateTransform(viewport, size);
        const convertPoint = (point: StrokePoint) => ({
          ...point,
          ...toPagePoint(point, transform),
        });
        const drag = startToolDrag(convertPoint(start), transform.scale);
        return drag && { ...drag, move: (point) => drag.move(convertPoint(point)) };
      },

      startPinch(start) {
        const { viewport, size } = get();
        return (end) => size && set({ viewport: applyPinch(viewport, size, start, end) });
      },
    });

    /** Ends the current drag first: the page is about to move, and the stroke would jump. */
    function repositionPage(state: Partial<Pick<NoteCanvasState, 'size' | 'viewport'>>) {
      arbiter.interruptInput();
      set(state);
    }

    return {
      size: null,
      viewport: FITTED_VIEWPORT,
      activeStroke: null,
      eraserPosition: null,
      arbiter,
      resizeCanvas(size) {
        // A hidden tab can report an empty size.
        if (size.width > 0 && size.height > 0 && !isEqual(size, get().size))
          repositionPage({ size });
      },
      fitPage: () => repositionPage({ viewport: FITTED_VIEWPORT }),
      zoomToWrite() {
        const { size } = get();
        if (size) repositionPage({ viewport: getWritingViewport(size) });
      },
    };
  });
}

export type NoteCanvasStore = ReturnType<typeof createNoteCanvasStore>;
