import isMatch from 'lodash/isMatch';
import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import type { DatabaseTask } from '../../database/connection';
import { writeNoteChanges } from '../../database/notes/noteChangeRepository';
import { deleteNote, insertNote, upsertNote } from '../../database/notes/noteRepository';
import type { Language } from '../../domain/language';
import type { BlockReference, Note, NoteSettings } from '../../domain/notes/noteModels';
import { buildThumbnailFileName } from '../../domain/notes/noteThumbnail';
import { normalizeTitle } from '../../domain/notes/noteTitle';
import type { NoteChanges } from '../../domain/notes/noteEdits';
import { t } from '../../localization/translate';
import type { NoticeStore } from '../noticeStore';
import { createBlockSources } from './blockSources';
import { createPageCommands } from './pageCommands';
import { createNotebookStore, type NotebookStore } from './notebookStore';
import { buildNotesQuery } from './notesQuery';
import type { StoreContext } from '../storeContext';

interface NoteState {
  /** Returns the ID of the new note. Requires the notes query to have loaded. */
  createNote(settings: NoteSettings): string;
  /** Settings that equal the current ones do not count as an edit. */
  updateNote(noteId: string, settings: Partial<NoteSettings>): void;
  deleteNote(noteId: string): void;
  /** Returns the same store for every call with `noteId`. */
  getNotebook(noteId: string): NotebookStore;
  /** Inserts `references` at the end of the note, as one step of undo. A failure shows a notice. */
  sendToNote(
    noteId: string,
    references: readonly BlockReference[],
    language: Language,
  ): Promise<void>;
  /** Stores the captured image at `temporaryUri`, which shows the version `capturedNote`. */
  saveThumbnail(capturedNote: Note, temporaryUri: string): Promise<void>;
  /** Marks the thumbnail for regeneration, after the file `thumbnailPath` could not be displayed. */
  discardThumbnail(noteId: string, thumbnailPath: string): void;
}

export function createNoteStore(context: StoreContext, notice: NoticeStore) {
  const { services, queryClient, saveChanges } = context;
  const { queryKey } = buildNotesQuery(context);
  const getNotes = () => queryClient.getQueryData(queryKey) ?? [];
  const setNotes = (notes: Note[]) => queryClient.setQueryData(queryKey, notes);
  const saveNote = (noteId: string, task: DatabaseTask<void>) => saveChanges(task, [], noteId);
  const notebooks = new Map<string, NotebookStore>();

  function deleteThumbnailFile(thumbnailPath: string | null) {
    // A file that cannot be deleted only occupies space, which is no reason to report an error.
    if (thumbnailPath !== null) services.thumbnailStorage.delete(thumbnailPath).catch(noop);
  }

  return createStore<NoteState>()((_set, get) => {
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

    async function saveNoteChanges(noteId: string, changes: NoteChanges) {
      const note = findNote(noteId);
      if (!note) return;
      const editedNote = markEdited(note);
      await saveNote(noteId, async (sql) => {
        await upsertNote(sql, editedNote);
        await writeNoteChanges(sql, noteId, changes);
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
        void saveNote(note.id, (sql) => insertNote(sql, note));
        return note.id;
      },

      updateNote(noteId, settings) {
        const note = findNote(noteId);
        if (!note) return;
        const title = normalizeTitle(settings.title ?? note.title);
        if (isMatch(note, { ...settings, title })) return;
        const editedNote = markEdited({ ...note, ...settings, title });
        void saveNote(noteId, (sql) => upsertNote(sql, editedNote));
      },

      deleteNote(noteId) {
        const thumbnailPath = findNote(noteId)?.thumbnailPath ?? null;
        setNotes(listOtherNotes(noteId));
        notebooks.delete(noteId);
        void saveNote(noteId, (sql) => deleteNote(sql, noteId));
        deleteThumbnailFile(thumbnailPath);
      },

      getNotebook(noteId) {
        const notebook =
          notebooks.get(noteId) ??
          createNotebookStore(context, notice, noteId, (changes) =>
            saveNoteChanges(noteId, changes),
          );
        notebooks.set(noteId, notebook);
        return notebook;
      },

      async sendToNote(noteId, references, language) {
        const { appendBlocks } = createPageCommands(get().getNotebook(noteId), services.createId);
        try {
          await appendBlocks(createBlockSources(context.content, language, references));
        } catch (error) {
          context.errorLog.recordError('read', error);
          notice.getState().showNotice(t('notes.sendFailed'));
        }
      },

      async saveThumbnail(capturedNote, temporaryUri) {
        const fileName = buildThumbnailFileName(capturedNote, services.createId());
        const thumbnailPath = await services.thumbnailStorage.saveImage(fileName, temporaryUri);
        const note = findNote(capturedNote.id);
        deleteThumbnailFile(note ? note.thumbnailPath : thumbnailPath);
        if (!note) return;
        replaceNote({ ...note, thumbnailPath });
        void saveNote(note.id, (sql) => upsertNote(sql, { ...note, thumbnailPath }));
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
