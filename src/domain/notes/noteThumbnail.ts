import type { Note } from './noteModels';

// The file name records the version that it shows, so staleness survives a killed app.
function getVersionSuffix({ updatedAt }: Note): string {
  return `-${updatedAt}.png`;
}

/** A new `fileId` for each capture keeps the image cache from showing an earlier file. */
export function buildThumbnailFileName(note: Note, fileId: string): string {
  return fileId + getVersionSuffix(note);
}

export function hasCurrentThumbnail(note: Note): boolean {
  return note.thumbnailPath?.endsWith(getVersionSuffix(note)) ?? false;
}
