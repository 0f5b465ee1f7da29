import { Platform } from 'react-native';
import type { Asset, ImagePickerResponse } from 'react-native-image-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import type { MediaPermission, MediaPicker, MediaPickResult, PickedMedia } from '../Pickers';
import { readImage, readImageOrVideo, readVideo } from './readMediaAsset';

const commonOptions = { assetRepresentationMode: 'compatible', formatAsMp4: true } as const;

async function readResponse<Media extends PickedMedia>(
  response: ImagePickerResponse,
  source: MediaPermission,
  readAsset: (asset: Asset) => Media | Promise<Media>,
): Promise<MediaPickResult<Media>> {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied', permission: source };
  }
  const asset = response.assets?.[0];
  try {
    return asset ? { status: 'picked', file: await readAsset(asset) } : { status: 'unavailable' };
  } catch {
    return { status: 'unavailable' };
  }
}

/** image-picker never asks on iOS. On Android, the camera app holds the permissions. */
async function requestPermissions(
  names: ('camera' | 'microphone')[],
): Promise<MediaPickResult<never> | undefined> {
  if (Platform.OS !== 'ios') {
    return undefined;
  }
  const permissions = { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE };
  for (const name of names) {
    const status = await request(permissions[name]).catch(() => 'unavailable' as const);
    if (status !== 'granted') {
      return status === 'unavailable' ? { status } : { status: 'denied', permission: name };
    }
  }
  return undefined;
}

export const nativeMediaPicker: MediaPicker = {
  async takePhoto() {
    const refusal = await requestPermissions(['camera']);
    if (refusal) {
      return refusal;
    }
    const response = await launchCamera({ ...commonOptions, mediaType: 'photo' });
    return readResponse(response, 'camera', readImage);
  },
  async recordVideo(durationLimit) {
    const refusal = await requestPermissions(['camera', 'microphone']);
    if (refusal) {
      return refusal;
    }
    const response = await launchCamera({ ...commonOptions, mediaType: 'video', durationLimit });
    return readResponse(response, 'camera', readVideo);
  },
  async pickImage() {
    const response = await launchImageLibrary({ ...commonOptions, mediaType: 'photo' });
    return readResponse(response, 'gallery', readImage);
  },
  async pickImageOrVideo() {
    const response = await launchImageLibrary({ ...commonOptions, mediaType: 'mixed' });
    return readResponse(response, 'gallery', readImageOrVideo);
  },
};
