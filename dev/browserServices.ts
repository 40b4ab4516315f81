import { captureRef } from 'react-native-view-shot';
import type { DatabaseFile, Services, SqlConnection } from '../src/services/services';
import { browserBackupFiles } from './browserBackupFiles';
import { preserveStatementErrors } from './browserDatabaseFile';
import { browserPdfFiles } from './browserPdfFiles';
import { browserThumbnailStorage } from './browserThumbnailStorage';
import { readMinimalContentFile } from './minimalContent';
import { addSampleData } from './sampleData/loadSampleData';
import { createSeededRandom } from './seededRandom';
import { skipOnboarding } from './skipOnboarding';

declare global {
  /** The app's connection, for the browser console, the end-to-end tests and the benchmarks. */
  var cuspidDatabase: SqlConnection | undefined;
}

function exposeConnection(file: DatabaseFile): DatabaseFile {
  // A second connection is to a staged backup.
  const connections = new Set<SqlConnection>();
  Object.defineProperty(globalThis, 'cuspidDatabase', { get: () => [...connections][0] });
  return {
    ...file,
    async open(slot) {
      const fileConnection = await file.open(slot);
      const connection = {
        ...fileConnection,
        closeAsync() {
          connections.delete(connection);
          return fileConnection.closeAsync();
        },
      };
      connections.add(connection);
      return connection;
    },
  };
}

/** Replaces the services that need a device. SQLite and AsyncStorage run in the browser as they are. */
export function applyBrowserStandIns(deviceServices: Services): Services {
  // The browser's equivalent of the line breaking that AppText asks of a device.
  document.body.style.wordBreak = 'keep-all';
  const query = new URLSearchParams(location.search);
  return {
    ...deviceServices,
    ...(query.get('content') === 'minimal' && { readContentFile: readMinimalContentFile }),
    ...(query.has('seed') && { random: createSeededRandom(Number(query.get('seed'))) }),
    ...(query.get('onboarding') === 'skip' && {
      preferenceStorage: skipOnboarding(deviceServices.preferenceStorage),
    }),
    databaseFile: exposeConnection(
      preserveStatementErrors(addSampleData(deviceServices, query.get('sample'))),
    ),
    thumbnailStorage: browserThumbnailStorage,
    captureView: (viewRef) =>
      captureRef(viewRef, { format: 'jpg', quality: 0.8, result: 'data-uri' }),
    backupFiles: browserBackupFiles,
    pdfFiles: browserPdfFiles,
    shareText: (text) => navigator.clipboard.writeText(text),
    playAnswerHaptic() {},
  };
}
