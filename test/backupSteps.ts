import { readFileSync } from 'node:fs';
import { USER_TABLES } from '../src/database/userTables';
import { readPreferences } from '../src/stores/settings/preferenceStore';
import { flushPromises, startRuntime } from './startRuntime';
import { createTestServices } from './testServices';

/** The two fixtures hold the same records. */
const SCHEMA_V1_SQL = readFileSync(`${__dirname}/fixtures/schema-v1.sql`, 'utf8');
export const BACKUP_V1_TEXT = readFileSync(`${__dirname}/fixtures/backup-v1.json`, 'utf8');

/** Returns the text of the backup fixture after `mutate` has changed its parsed form. */
export function editBackup(mutate) {
  const backup = JSON.parse(BACKUP_V1_TEXT);
  mutate(backup);
  return JSON.stringify(backup);
}

/** Returns services whose database is the schema fixture, with a preference and a thumbnail. */
export async function createPopulatedServices(options = {}) {
  const services = await createTestServices(options);
  services.databaseFile.execute(SCHEMA_V1_SQL);
  await services.preferenceStorage.setItem('sessionLength', '20');
  await services.thumbnailStorage.saveImage('note-1.png');
  return services;
}

/** Returns the rows of each table in insertion order, and the totals derived from them. */
export function dumpTables({ databaseFile: { queryRows } }) {
  return {
    ...Object.fromEntries(
      USER_TABLES.map((table) => [table, queryRows(`SELECT * FROM ${table} ORDER BY rowid`)]),
    ),
    questionTotals: queryRows('SELECT * FROM questionTotals'),
    firstAttempts: queryRows('SELECT * FROM firstAttempts'),
    studyDays: queryRows('SELECT * FROM studyDays'),
  };
}

export async function dumpUserData(services) {
  return {
    tables: dumpTables(services),
    preferences: await readPreferences(services.preferenceStorage),
    thumbnailPaths: [...services.thumbnailStorage.paths],
  };
}

/** Returns the text that reached the share sheet. */
export async function exportBackup({ services, stores }) {
  await stores.export.getState().exportBackup();
  return services.backupFiles.sharedFiles.at(-1)?.text;
}

/** Picks a file with `content`, and returns the resulting task of the restore store. */
export async function chooseBackup({ services, stores }, content) {
  services.backupFiles.selectFile(content);
  await stores.restore.getState().chooseBackup();
  return stores.restore.getState().task;
}

/** Confirms the chosen backup and restarts, as the screen does. Returns whether the data changed. */
export async function confirmBackup(runtime, action) {
  const isConfirmed = await runtime.stores.restore.getState().confirmRestore(action);
  if (isConfirmed) await runtime.restartApp();
  await flushPromises();
  return isConfirmed;
}

export async function restoreBackup(runtime, content) {
  await chooseBackup(runtime, content);
  return confirmBackup(runtime, 'replace');
}

export async function mergeBackup(runtime, content) {
  await chooseBackup(runtime, content);
  return confirmBackup(runtime, 'merge');
}

export async function resetUserData(runtime) {
  await runtime.stores.reset.getState().resetUserData();
  await runtime.restartApp();
  await flushPromises();
}

export async function startPopulatedRuntime(options = {}) {
  return startRuntime(await createPopulatedServices(options));
}
