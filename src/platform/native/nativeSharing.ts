import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import SystemShare from 'react-native-share';

import type { FileViewer, Links, OpenResult, Share } from '../Sharing';
import { getFileUri, getPath } from './filePaths';

const OPENABLE_URL = /^(https?|tel|mailto):/i;

/** Both systems reject when no installed app handles the request. */
function toOpenResult(request: Promise<unknown>): Promise<OpenResult> {
  return request.then(
    () => 'opened',
    () => 'unavailable',
  );
}

export const nativeShare: Share = {
  async shareText({ title, message, url }) {
    await SystemShare.open({ title, subject: title, message, url, failOnCancel: false });
  },
  async shareFile(name, mimeType) {
    await SystemShare.open({ url: getFileUri(name), type: mimeType, failOnCancel: false });
  },
};

export function createNativeFileViewer(): FileViewer {
  const isIos = Platform.OS === 'ios';
  return {
    canWebViewRenderPdf: isIos,
    open: (name, mimeType) =>
      toOpenResult(
        isIos
          ? BlobUtil.ios.openDocument(getPath(name))
          : BlobUtil.android.actionViewIntent(getPath(name), mimeType),
      ),
  };
}

export const nativeLinks: Links = {
  // Other schemes would let a link in a post trigger actions in arbitrary apps.
  open: url =>
    OPENABLE_URL.test(url) ? toOpenResult(Linking.openURL(url)) : Promise.resolve('unavailable'),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
