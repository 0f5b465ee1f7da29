import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { Asset } from 'react-native-image-picker';

import type { PickedImage, PickedMedia, PickedVideo } from '../Pickers';
import { MAX_IMAGE_EDGE } from '../Pickers';

const JPEG_QUALITY = 85;

/** Re-encodes every image, which converts HEIC, applies the rotation and drops the location. */
export async function readImage({ uri }: Asset): Promise<PickedImage> {
  if (!uri) {
    throw new Error('The picked image has no uri');
  }
  const rotation = 0;
  const outputPath = null;
  const keepsMetadata = false;
  const image = await ImageResizer.createResizedImage(
    uri,
    MAX_IMAGE_EDGE,
    MAX_IMAGE_EDGE,
    'JPEG',
    JPEG_QUALITY,
    rotation,
    outputPath,
    keepsMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return {
    type: 'image',
    uri: image.uri,
    fileName: 'photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: image.size,
    width: image.width,
    height: image.height,
  };
}

export function readVideo({ uri, fileName, type, fileSize, duration }: Asset): PickedVideo {
  if (!uri || fileSize === undefined || duration === undefined) {
    throw new Error('The picked video has no uri, fileSize or duration');
  }
  return {
    type: 'video',
    uri,
    fileName: fileName ?? 'video.mp4',
    mimeType: type ?? 'video/mp4',
    sizeBytes: fileSize,
    // Fractional on iOS, truncated on Android.
    durationSeconds: Math.floor(duration),
  };
}

export async function readImageOrVideo(asset: Asset): Promise<PickedMedia> {
  return asset.type?.startsWith('video/') ? readVideo(asset) : readImage(asset);
}
