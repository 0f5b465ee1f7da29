import type { PickedFile, PickedImage, PickedVideo } from '../../src/platform/Pickers';
import { MAX_IMAGE_EDGE } from '../../src/platform/Pickers';
import { createElement } from './createElement';

const JPEG_QUALITY = 0.85;

export function readDocument(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

/** Decoding applies the EXIF rotation, and encoding from a canvas drops all metadata. */
export async function readImage(file: File): Promise<PickedImage> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_EDGE / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);

  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });

  const jpegFile = new File([jpeg], 'photo.jpg', { type: jpeg.type });
  return { ...readDocument(jpegFile), type: 'image', width, height };
}

export function readVideo(file: File): Promise<PickedVideo> {
  const pickedFile = readDocument(file);
  return new Promise((resolve, reject) => {
    const video = createElement('video', {
      preload: 'metadata' as const,
      src: pickedFile.uri,
      onloadedmetadata: () =>
        resolve({ ...pickedFile, type: 'video', durationSeconds: Math.floor(video.duration) }),
      onerror: () => reject(new Error(`The browser cannot decode ${file.name}`)),
    });
  });
}
