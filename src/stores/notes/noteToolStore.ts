import { createStore } from 'zustand/vanilla';
import type { PenColor, PenSize } from '../../domain/notes/noteStyles';

export const NOTE_TOOLS = ['pen', 'highlighter', 'eraser', 'lasso', 'tape'] as const;
export type NoteTool = (typeof NOTE_TOOLS)[number];

export const ERASER_MODES = ['stroke', 'partial'] as const;
export type EraserMode = (typeof ERASER_MODES)[number];

export interface NoteToolState {
  tool: NoteTool;
  penColor: PenColor;
  /** Applies to the pen, the highlighter and the tape. */
  penSize: PenSize;
  eraserMode: EraserMode;
  selectTool(tool: NoteTool): void;
  selectPenColor(penColor: PenColor): void;
  selectPenSize(penSize: PenSize): void;
  selectEraserMode(eraserMode: EraserMode): void;
}

export function createNoteToolStore() {
  return createStore<NoteToolState>()((set, get) => ({
    tool: 'pen',
    penColor: 'black',
    penSize: 'medium',
    eraserMode: 'stroke',
    selectTool: (tool) => set({ tool }),
    selectPenColor: (penColor) => set({ penColor, tool: 'pen' }),
    selectPenSize: (penSize) => set({ penSize, tool: get().tool === 'lasso' ? 'pen' : get().tool }),
    selectEraserMode: (eraserMode) => set({ eraserMode }),
  }));
}
