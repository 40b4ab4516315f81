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
