export type SqlParameters = Record<string, string | number | null>;

/** Parameters are named: `$siteId` in SQL binds `parameters.siteId`. */
export interface SqlExecutor {
  executeScript(sql: string): Promise<void>;
  /** Resolves to the changed row count. */
  runStatement(sql: string, parameters?: SqlParameters): Promise<number>;
  getRows<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]>;
}

export interface SqliteConnection extends SqlExecutor {
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openConnection(): Promise<SqliteConnection>;
}

export interface Clock {
  getTime(): Date;
  /** Lets rendering and touch events run during long work. */
  yieldToEventLoop(): Promise<void>;
}

export interface Crypto {
  createId(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  digestSha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array<ArrayBuffer>>;
}

export interface SecureStore {
  getUserId(): Promise<string | null>;
  setUserId(userId: string): Promise<void>;
  deleteUserId(): Promise<void>;
}

export type FileType = 'png' | 'pdf' | 'csv' | 'json';

export interface FileInfo {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface WritableFile {
  uri: string;
  writeBytes(bytes: Uint8Array<ArrayBuffer>): void;
  close(): void;
}

export interface ReadableFile {
  /** Returns an empty array at the end of the file. */
  readBytes(maxByteCount: number): Uint8Array;
  close(): void;
}

export interface PickedDirectory {
  /** Resolves to the copy as the directory lists it. Never replaces or deletes a file that was there before. */
  copyFile(uri: string): Promise<FileInfo>;
}

export interface FileSystem {
  createExportFile(fileName: string): WritableFile;
  /** Moves a temporary file into the export directory under a readable name, and resolves to its new URI. */
  moveToExports(uri: string, fileName: string): Promise<string>;
  openFile(uri: string): ReadableFile;
  deleteFile(uri: string): void;
  /** Deletes exported files, printed PDFs and the copies of picked files. */
  clearCachedFiles(): Promise<void>;
  /** Resolves to null when the picker is cancelled. */
  pickFile(): Promise<FileInfo | null>;
  /** Resolves to null when the picker is cancelled. */
  pickDirectory(): Promise<PickedDirectory | null>;
}

export interface Sharing {
  /** Resolves when the share sheet closes, whether the file was sent or not. */
  shareFile(uri: string, fileType: FileType): Promise<void>;
}

export interface HtmlDocument {
  html: string;
  widthPoints: number;
  heightPoints: number;
  /** The margin of every page on iOS. Android takes it from the `@page` rule in `html`. */
  marginPoints: number;
}

export interface Printer {
  /** Resolves to the URI of a temporary PDF file. */
  renderPdf(document: HtmlDocument): Promise<string>;
  /** Opens the system print dialog. Cancelling it is not a failure. */
  printPdf(uri: string): Promise<void>;
}
