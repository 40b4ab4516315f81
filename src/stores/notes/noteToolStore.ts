import { createStore } from 'zustand/vanilla';
import type { PenColor, PenSize } from '../../domain/notes/noteStyles';

export const NOTE_TOOLS = ['pen', 'highlighter', 'eraser', 'move'] as const;
export type NoteTool = (typeof NOTE_TOOLS)[number];

interface NoteToolState {
  tool: NoteTool;
  penColor: PenColor;
  /** Applies to the pen and the highlighter. */
  penSize: PenSize;
  selectTool(tool: NoteTool): void;
  selectPenColor(penColor: PenColor): void;
  selectPenSize(penSize: PenSize): void;
}

export function createNoteToolStore() {
  return createStore<NoteToolState>()((set, get) => ({
    tool: 'pen',
    penColor: 'black',
    penSize: 'medium',
    selectTool: (tool) => set({ tool }),
    selectPenColor: (penColor) => set({ penColor, tool: 'pen' }),
    selectPenSize: (penSize) =>
      set({ penSize, tool: get().tool === 'highlighter' ? 'highlighter' : 'pen' }),
  }));
}
