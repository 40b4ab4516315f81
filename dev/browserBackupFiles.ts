import type { BackupFiles, ReadableFile } from '../src/services/services';

function toReadableFile(blob: Blob): ReadableFile {
  return {
    byteCount: blob.size,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
  };
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserBackupFiles: BackupFiles = {
  createExport(fileName) {
    const parts: Blob[] = [];
    return {
      appendText: (text) => parts.push(new Blob([text])),
      open: async () => toReadableFile(new Blob(parts)),
      async share() {
        const href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
      },
    };
  },
  async pickImport() {
    const file = await chooseFile();
    return file ? { byteCount: file.size, open: async () => toReadableFile(file) } : null;
  },
  // The browser keeps no copy of either file.
  async deleteExport() {},
  async deleteImport() {},
};
