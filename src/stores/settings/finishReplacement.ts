import {
  deletePendingPreferences,
  findPendingPreferences,
  type UserStorage,
} from '../../database/userStorage';
import type { StoreContext } from '../storeContext';
import { replacePreferences } from './preferenceStore';

type Dependencies = Pick<StoreContext, 'services' | 'errorLog'>;

/** Deletes what the user has outside the database and the preferences. Returns false on a failure. */
export async function deleteUserFiles({ services, errorLog }: Dependencies): Promise<boolean> {
  const results = await Promise.allSettled([
    services.thumbnailStorage.deleteAll(),
    services.backupFiles.deleteExport(),
    services.backupFiles.deleteImport(),
    services.pdfFiles.deletePdf(),
    errorLog.deleteEntries(),
  ]);
  return results.every(({ status }) => status === 'fulfilled');
}

/**
 * Completes the reset or restore that activated this database, if that is still to do: files and
 * preferences cannot be part of its transaction. It runs at start-up, so a kill only delays it.
 */
export async function finishReplacement(
  dependencies: Dependencies,
  { database, deleteSpareFile }: UserStorage,
): Promise<{ haveFilesRemained: boolean }> {
  const [spareDeletion] = await Promise.allSettled([deleteSpareFile()]);
  const preferences = await database.runQuery(findPendingPreferences);
  if (!preferences) return { haveFilesRemained: false };
  const areFilesDeleted = await deleteUserFiles(dependencies);
  await replacePreferences(dependencies.services.preferenceStorage, preferences);
  await database.runInTransaction(deletePendingPreferences);
  return { haveFilesRemained: !areFilesDeleted || spareDeletion.status === 'rejected' };
}
