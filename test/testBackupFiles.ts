/** `content` is a string, which is encoded as UTF-8, or bytes. */
export function createReadableFile(content) {
  const bytes = Buffer.from(content);
  return {
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
}

/** An in-memory share sheet and document picker behind the app's `BackupFiles` interface. */
export function createMemoryBackupFiles() {
  const files = {
    /** The `{ fileName, text }` of each export that reached the share sheet. */
    sharedFiles: [],
    /** What the picker returns; null cancels it. */
    pickedFile: null,
    /** Holds 'export' and 'import' while the cache has a copy of that file. */
    cachedCopies: new Set(),
    selectFile(content) {
      const file = createReadableFile(content);
      files.pickedFile = {
        byteCount: file.byteCount,
        async open() {
          files.cachedCopies.add('import');
          return file;
        },
      };
    },
    createExport(fileName) {
      let text = '';
      files.cachedCopies.add('export');
      return {
        appendText: (addedText) => (text += addedText),
        open: async () => createReadableFile(text),
        share: async () => void files.sharedFiles.push({ fileName, text }),
      };
    },
    pickImport: async () => files.pickedFile,
    deleteExport: async () => void files.cachedCopies.delete('export'),
    deleteImport: async () => void files.cachedCopies.delete('import'),
  };
  return files;
}
