/** The long edge of a picked image, in pixels, is at most this. */
export const MAX_IMAGE_EDGE = 2048;

/** A temporary file that the system may purge. `Files.importFile` makes it durable. */
export interface PickedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** An upright JPEG without metadata. */
export interface PickedImage extends PickedFile {
  type: 'image';
  width: number;
  height: number;
}

export interface PickedVideo extends PickedFile {
  type: 'video';
  /** Whole seconds, rounded down. */
  durationSeconds: number;
}

export type PickedMedia = PickedImage | PickedVideo;

export type MediaPermission = 'camera' | 'microphone' | 'gallery';

export type PickResult<File extends PickedFile> =
  | { status: 'picked'; file: File }
  | { status: 'cancelled' }
  /** The device has no such source, or the chosen file cannot be read. */
  | { status: 'unavailable' };

export type MediaPickResult<File extends PickedMedia = PickedMedia> =
  PickResult<File> | { status: 'denied'; permission: MediaPermission };

/** Each method asks for the permissions that it needs, and never rejects. */
export interface MediaPicker {
  takePhoto: () => Promise<MediaPickResult<PickedImage>>;
  /** Android treats `maxDurationSeconds` as a hint, so check the result's duration. */
  recordVideo: (maxDurationSeconds: number) => Promise<MediaPickResult<PickedVideo>>;
  /** One image from the gallery. */
  pickImage: () => Promise<MediaPickResult<PickedImage>>;
  /** One image or video from the gallery. */
  pickImageOrVideo: () => Promise<MediaPickResult>;
}

export type DocumentType = 'pdf' | 'ics' | 'csv' | 'xlsx';

export interface DocumentPicker {
  /** Never rejects. Some file providers ignore `types`, so the server checks the content. */
  pickDocument: (types: DocumentType[]) => Promise<PickResult<PickedFile>>;
}
