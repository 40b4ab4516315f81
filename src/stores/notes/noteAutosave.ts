import throttle from 'lodash/throttle';
import { mergeEdits, type NoteChanges, type NoteEdit } from '../../domain/notes/noteEdits';

export const AUTOSAVE_INTERVAL_MS = 2000;

/**
 * Collects edits and passes their net effect to `saveChanges`, which resolves once it is written.
 * Calls `onSaved` whenever nothing is left to write.
 */
export function createAutosave(
  saveChanges: (changes: NoteChanges) => Promise<void>,
  onSaved: () => void,
) {
  const unsavedEdits: NoteEdit[] = [];
  let pendingWriteCount = 0;

  async function saveEdits() {
    pendingWriteCount += 1;
    await saveChanges(mergeEdits(unsavedEdits.splice(0)));
    pendingWriteCount -= 1;
    if (pendingWriteCount === 0 && unsavedEdits.length === 0) onSaved();
  }

  const scheduleSave = throttle(saveEdits, AUTOSAVE_INTERVAL_MS, { leading: false });

  return {
    enqueueEdit(edit: NoteEdit) {
      unsavedEdits.push(edit);
      void scheduleSave();
    },
    flushEdits: () => void scheduleSave.flush(),
  };
}
