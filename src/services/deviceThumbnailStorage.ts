import { Directory, File, Paths } from 'expo-file-system';
import type { ThumbnailStorage } from './services';

const THUMBNAIL_DIRECTORY = 'thumbnails';

export const deviceThumbnailStorage: ThumbnailStorage = {
  async saveImage(fileName, temporaryUri) {
    const directory = new Directory(Paths.document, THUMBNAIL_DIRECTORY);
    directory.create({ idempotent: true });
    await new File(temporaryUri).move(new File(directory, fileName), { overwrite: true });
    return `${THUMBNAIL_DIRECTORY}/${fileName}`;
  },
  getUri: (thumbnailPath) => new File(Paths.document, thumbnailPath).uri,
  async delete(thumbnailPath) {
    const file = new File(Paths.document, thumbnailPath);
    if (file.exists) file.delete();
  },
  async deleteAll() {
    const directory = new Directory(Paths.document, THUMBNAIL_DIRECTORY);
    if (directory.exists) directory.delete();
  },
};
