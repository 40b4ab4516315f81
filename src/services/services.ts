import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ReadContentFile } from '../content/contentFiles';
import type { DeviceClass } from '../domain/deviceClass';
import type { RandomSource } from '../domain/sampling';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** One of the two files that can hold the database; see `UserStorage`. */
export type DatabaseSlot = 0 | 1;

export interface DatabaseFile {
  open(slot: DatabaseSlot): Promise<SqlConnection>;
  /** Requires every connection to it to be closed. A missing file is no error. */
  delete(slot: DatabaseSlot): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ThumbnailStorage {
  /** Moves the captured image at `temporaryUri` to permanent storage and returns its path. */
  saveImage(fileName: string, temporaryUri: string): Promise<string>;
  getUri(thumbnailPath: string): string;
  delete(thumbnailPath: string): Promise<void>;
  deleteAll(): Promise<void>;
}

export interface ReadableFile {
  byteCount: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface ExportFile {
  appendText(text: string): void;
  open(): Promise<ReadableFile>;
  /** Resolves when the share sheet closes, whether or not the user chose a destination. */
  share(): Promise<void>;
}

export interface BackupFiles {
  /** Creates an empty file in the cache, replacing the previous export. */
  createExport(fileName: string): ExportFile;
  /** Resolves to null when the picker is cancelled. `open` copies the file to the cache. */
  pickImport(): Promise<{ byteCount: number; open(): Promise<ReadableFile> } | null>;
  deleteExport(): Promise<void>;
  /** Deletes the cached copy, never the file that the user picked. */
  deleteImport(): Promise<void>;
}

export interface PdfFile {
  /** Resolves when the share sheet closes, whether or not the user chose a destination. */
  share(): Promise<void>;
  /** Resolves when the print dialog closes, whether or not the user printed. */
  print(): Promise<void>;
}

export interface PdfFiles {
  /** Returns the Base64 of a bundled font's file, or null for an unknown `fontFamily`. */
  readFont(fontFamily: string): Promise<string | null>;
  /** Renders `html` on A4 sheets to a file in the cache, replacing the previous one. */
  createPdf(fileName: string, html: string): Promise<PdfFile>;
  deletePdf(): Promise<void>;
}

/** Everything that the app needs from its platform. Each entry point supplies one instance. */
export interface Services {
  appVersion: string;
  databaseFile: DatabaseFile;
  preferenceStorage: KeyValueStorage;
  thumbnailStorage: ThumbnailStorage;
  /** Renders a mounted view to a temporary PNG file and returns its URI. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
  backupFiles: BackupFiles;
  pdfFiles: PdfFiles;
  /** Opens the share sheet. */
  shareText(text: string): Promise<unknown>;
  readContentFile: ReadContentFile;
  /** Returns the ISO 639 code of the language that the user prefers. */
  getDeviceLanguageCode(): string | null;
  getDeviceClass(): DeviceClass;
  /** Returns the current Unix timestamp in milliseconds. */
  getTime(): number;
  /** Returns milliseconds from an arbitrary origin. Changing the device's clock has no effect. */
  getMonotonicTime(): number;
  random: RandomSource;
  createId(): string;
  playAnswerHaptic(isCorrect: boolean): void;
  /** Stops the screen from locking. Returns the function that allows it again. */
  keepScreenAwake(): () => void;
}
