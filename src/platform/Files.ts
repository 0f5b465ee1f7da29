import type { PickedFile } from './Pickers';

export interface StoredFile {
  name: string;
  sizeBytes: number;
}

/** A value for `FormData.append`. Its other properties depend on the platform. */
export interface UploadPart {
  readonly name: string;
  readonly type: string;
}

/**
 * The app's own durable files. A `name` has the form `directory/file.extension`. Persist names,
 * never URIs: iOS moves the app's container on updates. A write replaces a file of the same name.
 */
export interface Files {
  /**
   * Rejects and stores nothing if the status is not 200, the body is HTML (a captive portal), the
   * transfer stalls, or the size differs from `expectedSizeBytes` (default: `Content-Length`).
   */
  download: (url: string, name: string, expectedSizeBytes?: number) => Promise<StoredFile>;
  /** Takes over a picker's temporary file, whose `uri` is invalid afterwards. */
  importFile: (file: PickedFile, name: string) => Promise<StoredFile>;
  /** Writes `text` as UTF-8. */
  writeText: (name: string, text: string) => Promise<StoredFile>;
  /** The files directly in `directory`, by full name. Empty if the directory does not exist. */
  list: (directory: string) => Promise<StoredFile[]>;
  /** Also resolves if the file does not exist. */
  remove: (name: string) => Promise<void>;
  /** A URI for `Image`, `Video` and `WebView`. Does not check that the file exists. */
  getUri: (name: string) => string;
  /** Rejects if the file does not exist. */
  getUploadPart: (name: string, mimeType: string) => Promise<UploadPart>;
}
