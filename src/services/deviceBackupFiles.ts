import { File, FileMode, type FileHandle } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { deleteCacheDirectory, recreateCacheDirectory } from './cacheDirectories';
import type { BackupFiles, ReadableFile } from './services';

// Separate directories, because on Android the receiving app reads an export after the share sheet
// has closed.
const EXPORT_DIRECTORY = 'backup-export';
const IMPORT_DIRECTORY = 'backup-import';

function accessFile<T>(file: File, mode: FileMode, operation: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

function toReadableFile(file: File): ReadableFile {
  return {
    byteCount: file.size,
    async readBytes(offset, byteCount) {
      // The read is synchronous; the timeout lets rendering and input run between chunks.
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      return accessFile(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      });
    },
  };
}

export const deviceBackupFiles: BackupFiles = {
  createExport(fileName) {
    const file = new File(recreateCacheDirectory(EXPORT_DIRECTORY), fileName);
    file.create();
    const encoder = new TextEncoder();
    return {
      // On iOS, `File.write` with `append` uses an API that raises an Objective-C exception on a
      // full disk. A handle throws an ordinary error.
      appendText: (text) =>
        accessFile(file, FileMode.Append, (handle) => handle.writeBytes(encoder.encode(text))),
      open: async () => toReadableFile(file),
      share: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }),
    };
  },

  async pickImport() {
    // Messaging and cloud apps give JSON files various MIME types, so none is filtered out.
    const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (!pickedFile) return null;
    return {
      byteCount: pickedFile.size,
      async open() {
        // An Android content provider may supply a stream that cannot seek. `File.copy` takes its
        // size for 0 and copies nothing, whereas `copyAsync` reads it to the end.
        const copy = new File(recreateCacheDirectory(IMPORT_DIRECTORY), 'backup.json');
        await copyAsync({ from: pickedFile.uri, to: copy.uri });
        return toReadableFile(copy);
      },
    };
  },

  deleteExport: async () => deleteCacheDirectory(EXPORT_DIRECTORY),
  deleteImport: async () => deleteCacheDirectory(IMPORT_DIRECTORY),
};
