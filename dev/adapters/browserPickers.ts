import type {
  DocumentPicker,
  MediaPermission,
  MediaPicker,
  MediaPickResult,
  PickedFile,
  PickedMedia,
  PickResult,
} from '../../src/platform/Pickers';
import { getStoredPermission } from './browserPermissions';
import { chooseFile } from './chooseFile';
import { readDocument, readImage, readVideo } from './readPickedFile';

async function pickFile<Picked extends PickedFile>(
  accept: string,
  readFile: (file: File) => Picked | Promise<Picked>,
): Promise<PickResult<Picked>> {
  const file = await chooseFile(accept);
  if (!file) {
    return { status: 'cancelled' };
  }
  try {
    return { status: 'picked', file: await readFile(file) };
  } catch {
    return { status: 'unavailable' };
  }
}

async function pickMedia<Picked extends PickedMedia>(
  permissions: MediaPermission[],
  accept: string,
  readFile: (file: File) => Promise<Picked>,
): Promise<MediaPickResult<Picked>> {
  const permission = permissions.find(name => getStoredPermission(name) === 'denied');
  return permission ? { status: 'denied', permission } : pickFile(accept, readFile);
}

function readImageOrVideo(file: File): Promise<PickedMedia> {
  return file.type.startsWith('video/') ? readVideo(file) : readImage(file);
}

/** The file chooser stands in for the camera too. */
export const browserMediaPicker: MediaPicker = {
  takePhoto: () => pickMedia(['camera'], 'image/*', readImage),
  recordVideo: () => pickMedia(['camera', 'microphone'], 'video/*', readVideo),
  pickImage: () => pickMedia(['gallery'], 'image/*', readImage),
  pickImageOrVideo: () => pickMedia(['gallery'], 'image/*,video/*', readImageOrVideo),
};

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: types => pickFile(types.map(type => `.${type}`).join(), readDocument),
};
