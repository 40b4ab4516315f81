import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { writePageChanges } from '../../database/notes/notePageRepository';
import { deleteNote, listNotes, upsertNote } from '../../database/notes/noteRepository';
import type { Note, NoteSettings } from '../../domain/notes/noteModels';
import { buildThumbnailFileName } from '../../domain/notes/noteThumbnail';
import { normalizeTitle } from '../../domain/notes/noteTitle';
import type { PageChanges } from '../../domain/notes/pageContent';
import { createNotePageStore, type NotePageStore } from './notePageStore';
import type { StoreContext } from '../storeContext';

interface NoteState {
  /** Most recently edited first; null until loaded. Includes the changes that are not yet written. */
  notes: readonly Note[] | null;
  loadNotes(): Promise<void>;
  /** Returns the ID of the new note. Requires `notes` to be loaded. */
  createNote(settings: NoteSettings): string;
  updateNote(noteId: string, settings: Partial<NoteSettings>): void;
  deleteNote(noteId: string): void;
  /** Returns the same store for every call with `noteId`. */
  getPageStore(noteId: string): NotePageStore;
  /** Stores the captured image at `temporaryUri`, which shows the version `capturedNote`. */
  saveThumbnail(capturedNote: Note, temporaryUri: string): Promise<void>;
  /** Marks the thumbnail for regeneration, after the file `thumbnailPath` could not be displayed. */
  discardThumbnail(noteId: string, thumbnailPath: string): void;
}

export function createNoteStore(context: StoreContext) {
  const { services, read, save } = context;
  const pageStores = new Map<string, NotePageStore>();

  function deleteThumbnailFile(thumbnailPath: string | null) {
    // A file that cannot be deleted only occupies space, which is no reason to report an error.
    if (thumbnailPath !== null) services.thumbnailStorage.delete(thumbnailPath).catch(noop);
  }

  return createStore<NoteState>()((set, get) => {
    const findNote = (noteId: string) => get().notes?.find((note) => note.id === noteId);
    const listOtherNotes = (noteId: string) =>
      (get().notes ?? []).filter((note) => note.id !== noteId);

    function replaceNote(note: Note) {
      set({ notes: get().notes?.map((other) => (other.id === note.id ? note : other)) });
    }

    /** Moves `note` to the front of the list, and returns it with a new `updatedAt`. */
    function markEdited(note: Note): Note {
      // `updatedAt` identifies the version of a thumbnail, so it must differ after every edit.
      const time = services.getTime();
      const editedNote = { ...note, updatedAt: time === note.updatedAt ? time + 1 : time };
      set({ notes: [editedNote, ...listOtherNotes(note.id)] });
      return editedNote;
    }

    async function savePageChanges(noteId: string, changes: PageChanges) {
      const note = findNote(noteId);
      if (!note) return;
      const editedNote = markEdited(note);
      await save(async (sql) => {
        await upsertNote(sql, editedNote);
        await writePageChanges(sql, noteId, changes);
      });
    }

    return {
      notes: null,

      async loadNotes() {
        if (get().notes) return;
        const storedNotes = await read(listNotes);
        set({ notes: get().notes ?? storedNotes });
      },

      createNote(settings) {
        const createdAt = services.getTime();
        const note: Note = {
          ...settings,
          id: services.createId(),
          title: normalizeTitle(settings.title),
          createdAt,
          updatedAt: createdAt,
          thumbnailPath: null,
        };
        set({ notes: [note, ...listOtherNotes(note.id)] });
        void save((sql) => upsertNote(sql, note));
        return note.id;
      },

      updateNote(noteId, settings) {
        const note = findNote(noteId);
        if (!note) return;
        const title = normalizeTitle(settings.title ?? note.title);
        const editedNote = markEdited({ ...note, ...settings, title });
        void save((sql) => upsertNote(sql, editedNote));
      },

      deleteNote(noteId) {
        const thumbnailPath = findNote(noteId)?.thumbnailPath ?? null;
        set({ notes: listOtherNotes(noteId) });
        pageStores.delete(noteId);
        void save((sql) => deleteNote(sql, noteId));
        deleteThumbnailFile(thumbnailPath);
      },

      getPageStore(noteId) {
        const pageStore =
          pageStores.get(noteId) ??
          createNotePageStore(context, noteId, (changes) => savePageChanges(noteId, changes));
        pageStores.set(noteId, pageStore);
        return pageStore;
      },

      async saveThumbnail(capturedNote, temporaryUri) {
        const fileName = buildThumbnailFileName(capturedNote, services.createId());
        const thumbnailPath = await services.thumbnailStorage.save(fileName, temporaryUri);
        const note = findNote(capturedNote.id);
        deleteThumbnailFile(note ? note.thumbnailPath : thumbnailPath);
        if (!note) return;
        replaceNote({ ...note, thumbnailPath });
        void save((sql) => upsertNote(sql, { ...note, thumbnailPath }));
      },

      discardThumbnail(noteId, thumbnailPath) {
        const note = findNote(noteId);
        if (note?.thumbnailPath !== thumbnailPath) return;
        replaceNote({ ...note, thumbnailPath: null });
        deleteThumbnailFile(note.thumbnailPath);
      },
    };
  });
}
