import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import type { Size } from '../../domain/geometry';
import type { PenColor } from '../../domain/notes/noteStyles';
import { EMPTY_ELEMENTS, type PageEdit } from '../../domain/notes/pageElements';
import {
  applyPinch,
  calculateTransform,
  detectPageTurn,
  FITTED_VIEWPORT,
  getWritingViewport,
  revealBounds,
  toPagePoint,
  type FingerPair,
} from '../../domain/notes/pageViewport';
import {
  createPointerArbiter,
  type Drag,
  type Pinch,
  type PointerArbiter,
} from '../../domain/notes/pointerArbiter';
import type { StrokePoint } from '../../domain/notes/strokeGeometry';
import type { Runtime } from '../startupStore';
import type { CanvasState, DragContext, Selection } from './canvasState';
import { selectCurrentElements, selectPageIndex } from './notebookState';
import type { NotebookStore } from './notebookStore';
import { deleteSelection, duplicateSelection, recolorSelection } from './selectionCommands';
import { startToolDrag } from './toolDrags';

interface NoteCanvasState extends CanvasState {
  arbiter: PointerArbiter;
  /** Follows the notebook's page and the tool until the returned function is called. */
  connectStores(): () => void;
  resizeCanvas(size: Size): void;
  fitPage(): void;
  zoomToWrite(): void;
  duplicateSelection(): void;
  recolorSelection(penColor: PenColor): void;
  deleteSelection(): void;
}

/** Holds the transient state of one mounted editor, and turns its pointer input into edits. */
export function createNoteCanvasStore({ stores, services }: Runtime, notebook: NotebookStore) {
  return createStore<NoteCanvasState>()((set, get) => {
    /** Returns null while the current page is loading. */
    function createDragContext(unit = 1): DragContext | null {
      const { pageId, loadedPages, commitEdit, showDraft, commitDraft, discardDraft } =
        notebook.getState();
      if (pageId === null || !loadedPages.has(pageId)) return null;
      // The page may be deleted during the drag.
      const isEditable = () => {
        const state = notebook.getState();
        return state.pageIds.includes(pageId) && state.loadedPages.has(pageId);
      };
      return {
        unit,
        getElements: () => notebook.getState().loadedPages.get(pageId) ?? EMPTY_ELEMENTS,
        showState: set,
        createId: services.createId,
        commitEdit: (edit: PageEdit) =>
          isEditable() && commitEdit({ pageEdits: [{ ...edit, pageId }] }),
        showDraft: (edit) => isEditable() && showDraft(pageId, edit),
        commitDraft,
        discardDraft,
      };
    }

    function startDrag(start: StrokePoint, canWrite: boolean): Drag | null {
      const { viewport, size } = get();
      const transform = size && calculateTransform(viewport, size);
      const context = transform && createDragContext(1 / transform.scale);
      if (!context) return null;
      const convertPoint = (point: StrokePoint) => ({ ...point, ...toPagePoint(point, transform) });
      const drag = startToolDrag(
        context,
        convertPoint(start),
        canWrite,
        stores.noteTool.getState(),
        get(),
      );
      return drag && { ...drag, move: (point) => drag.move(convertPoint(point)) };
    }

    function findAdjacentPageId(offset: number) {
      const state = notebook.getState();
      return state.pageIds[selectPageIndex(state) + offset];
    }

    function startPinch(start: FingerPair): Pinch {
      const { viewport, size } = get();
      return {
        move(end) {
          if (!size) return;
          const direction = detectPageTurn(viewport, size, start, end);
          const pageTurn = findAdjacentPageId(direction) === undefined ? 0 : direction;
          set({ viewport: applyPinch(viewport, size, start, end), pageTurn });
        },
        end(isReleased) {
          const { pageTurn } = get();
          const pageId = findAdjacentPageId(pageTurn);
          set({ pageTurn: 0 });
          if (!isReleased || pageTurn === 0 || pageId === undefined) return;
          // Fingers that swipe also spread a little, which is not meant as a zoom.
          set({ viewport });
          notebook.getState().openPage(pageId);
        },
      };
    }

    const arbiter = createPointerArbiter({
      isPalmRejectionEnabled: () => stores.preference.getState().preferences.isPalmRejectionEnabled,
      getTime: services.getMonotonicTime,
      startDrag,
      startPinch,
      handleTwoFingerTap: () => notebook.getState().undo(),
    });

    /** Ends the current drag first: the page is about to move, and the stroke would jump. */
    function repositionPage(state: Partial<Pick<CanvasState, 'size' | 'viewport'>>) {
      arbiter.interruptInput();
      set(state);
    }

    function revealFocus() {
      const { focus } = notebook.getState();
      const { viewport, size } = get();
      if (!focus || !size) return;
      const pageTop = { ...viewport, center: { x: viewport.center.x, y: 0 } };
      repositionPage({
        viewport: focus.bounds ? revealBounds(viewport, size, focus.bounds) : pageTop,
      });
    }

    function clearSelection() {
      if (get().selection) set({ selection: null });
    }

    function runOnSelection(command: (context: DragContext, selection: Selection) => void) {
      arbiter.interruptInput();
      const context = createDragContext();
      const { selection } = get();
      if (context && selection) command(context, selection);
    }

    return {
      size: null,
      viewport: FITTED_VIEWPORT,
      pageTurn: 0,
      activeStroke: null,
      eraserPosition: null,
      lassoPoints: null,
      selection: null,
      selectionTransform: null,
      liftedTapeIds: new Set(),
      arbiter,

      connectStores() {
        const unsubscribeNotebook = notebook.subscribe((state, previous) => {
          if (state.focus !== previous.focus) revealFocus();
          if (selectCurrentElements(state) !== selectCurrentElements(previous)) clearSelection();
        });
        const unsubscribeTool = stores.noteTool.subscribe(clearSelection);
        return () => {
          unsubscribeNotebook();
          unsubscribeTool();
        };
      },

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
      duplicateSelection: () => runOnSelection(duplicateSelection),
      recolorSelection: (penColor) =>
        runOnSelection((context, selection) => recolorSelection(context, selection, penColor)),
      deleteSelection: () => runOnSelection(deleteSelection),
    };
  });
}

export type NoteCanvasStore = ReturnType<typeof createNoteCanvasStore>;
