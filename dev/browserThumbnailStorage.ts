import type { ThumbnailStorage } from '../src/services/services';

const PATH_PREFIX = 'thumbnails/';
/** Fails to decode, as a missing file does on a device. */
const MISSING_FILE_URI = 'data:,';

/** In a browser, view-shot returns a data URI, which localStorage holds in place of a file. */
export const browserThumbnailStorage: ThumbnailStorage = {
  async saveImage(fileName, dataUri) {
    localStorage.setItem(PATH_PREFIX + fileName, dataUri);
    return PATH_PREFIX + fileName;
  },
  getUri: (thumbnailPath) => localStorage.getItem(thumbnailPath) ?? MISSING_FILE_URI,
  delete: async (thumbnailPath) => localStorage.removeItem(thumbnailPath),
  async deleteAll() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(PATH_PREFIX)) localStorage.removeItem(key);
    }
  },
};
