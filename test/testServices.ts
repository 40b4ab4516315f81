import { skipOnboarding } from '../dev/skipOnboarding';
import { createMemoryBackupFiles } from './testBackupFiles';
import { buildContentFiles } from './testContent';
import { createTestDatabaseFile } from './testDatabase';

/** Noon on Monday 11 January 2027, in the local time zone. */
export const START_TIME = new Date(2027, 0, 11, 12);

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createMemoryThumbnailStorage() {
  const paths = new Set();
  return {
    paths,
    async saveImage(fileName) {
      paths.add(`thumbnails/${fileName}`);
      return `thumbnails/${fileName}`;
    },
    getUri: (path) => `file:///documents/${path}`,
    delete: async (path) => void paths.delete(path),
    deleteAll: async () => paths.clear(),
  };
}

/** `outputs` receives each file that reaches the share sheet or the print dialog. */
function createMemoryPdfFiles() {
  const outputs = [];
  return {
    outputs,
    readFont: async (fontFamily) => btoa(fontFamily),
    createPdf: async (fileName, html) => ({
      share: async () => void outputs.push({ destination: 'share', fileName, html }),
      print: async () => void outputs.push({ destination: 'print', fileName, html }),
    }),
    deletePdf: jest.fn(async () => {}),
  };
}

/**
 * Returns fake services and sets Jest's clock to START_TIME. `content` takes the options of
 * `buildContentFiles`. By default `random` returns 0, which keeps questions in their order.
 */
export async function createTestServices({
  content = {},
  deviceClass = 'phone',
  hasOnboarding = false,
  ...overrides
} = {}) {
  jest.setSystemTime(START_TIME);
  let idCount = 0;
  return {
    appVersion: '1.2.3',
    databaseFile: await createTestDatabaseFile(),
    preferenceStorage: hasOnboarding
      ? createMemoryStorage()
      : skipOnboarding(createMemoryStorage()),
    thumbnailStorage: createMemoryThumbnailStorage(),
    captureView: async () => 'file:///cache/capture.png',
    backupFiles: createMemoryBackupFiles(),
    pdfFiles: createMemoryPdfFiles(),
    readContentFile: buildContentFiles(content),
    getDeviceLanguageCode: () => 'en',
    getDeviceClass: () => deviceClass,
    getTime: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    shareText: jest.fn(async () => {}),
    random: () => 0,
    createId: () => `id-${(idCount += 1)}`,
    playAnswerHaptic: jest.fn(),
    keepScreenAwake: () => () => {},
    ...overrides,
  };
}
