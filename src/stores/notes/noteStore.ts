import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { writePageChanges } from '../../database/notes/notePageRepository';
import { deleteNote, insertNote, upsertNote } from '../../database/notes/noteRepository';
import type { Note, NoteSettings } from '../../domain/notes/noteModels';
import { buildThumbnailFileName } from '../../domain/notes/noteThumbnail';
import { normalizeTitle } from '../../domain/notes/noteTitle';
import type { PageChanges } from '../../domain/notes/pageElements';
import { createNotePageStore, type NotePageStore } from './notePageStore';
import { buildNotesQuery } from './notesQuery';
import type { StoreContext } from '../storeContext';

interface NoteState {
  /** Returns the ID of the new note. Requires the notes query to have loaded. */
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
  const { services, queryClient, saveChanges } = context;
  const { queryKey } = buildNotesQuery(context);
  const getNotes = () => queryClient.getQueryData(queryKey) ?? [];
  const setNotes = (notes: Note[]) => queryClient.setQueryData(queryKey, notes);
  const pageStores = new Map<string, NotePageStore>();

  function deleteThumbnailFile(thumbnailPath: string | null) {
    // A file that cannot be deleted only occupies space, which is no reason to report an error.
    if (thumbnailPath !== null) services.thumbnailStorage.delete(thumbnailPath).catch(noop);
  }

  return createStore<NoteState>()(() => {
    const findNote = (noteId: string) => getNotes().find((note) => note.id === noteId);
    const listOtherNotes = (noteId: string) => getNotes().filter((note) => note.id !== noteId);

    function replaceNote(note: Note) {
      setNotes(getNotes().map((other) => (other.id === note.id ? note : other)));
    }

    /** Moves `note` to the front of the list, and returns it with a new `updatedAt`. */
    function markEdited(note: Note): Note {
      // `updatedAt` identifies the version of a thumbnail, so it must differ after every edit.
      const time = services.getTime();
      const editedNote = { ...note, updatedAt: time === note.updatedAt ? time + 1 : time };
      setNotes([editedNote, ...listOtherNotes(note.id)]);
      return editedNote;
    }

    async function savePageChanges(noteId: string, changes: PageChanges) {
      const note = findNote(noteId);
      if (!note) return;
      const editedNote = markEdited(note);
      await saveChanges(async (sql) => {
        await upsertNote(sql, editedNote);
        await writePageChanges(sql, noteId, changes);
      });
    }

    return {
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
        setNotes([note, ...listOtherNotes(note.id)]);
        void saveChanges((sql) => insertNote(sql, note));
        return note.id;
      },

      updateNote(noteId, settings) {
        const note = findNote(noteId);
        if (!note) return;
        const title = normalizeTitle(settings.title ?? note.title);
        const editedNote = markEdited({ ...note, ...settings, title });
        void saveChanges((sql) => upsertNote(sql, editedNote));
      },

      deleteNote(noteId) {
        const thumbnailPath = findNote(noteId)?.thumbnailPath ?? null;
        setNotes(listOtherNotes(noteId));
        pageStores.delete(noteId);
        void saveChanges((sql) => deleteNote(sql, noteId));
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
        const thumbnailPath = await services.thumbnailStorage.saveImage(fileName, temporaryUri);
        const note = findNote(capturedNote.id);
        deleteThumbnailFile(note ? note.thumbnailPath : thumbnailPath);
        if (!note) return;
        replaceNote({ ...note, thumbnailPath });
        void saveChanges((sql) => upsertNote(sql, { ...note, thumbnailPath }));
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
