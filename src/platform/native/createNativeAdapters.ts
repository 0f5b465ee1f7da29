import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';

import type { PlatformAdapters } from '../PlatformAdapters';
import { createDeviceFlag } from './createDeviceFlag';
import { nativeAppState } from './nativeAppState';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { createNativeFiles } from './nativeFiles';
import { NativeGradient } from './NativeGradient';
import { createNativeLocation } from './nativeLocation';
import { nativeMediaPicker } from './nativeMediaPicker';
import { createNativeNetwork } from './nativeNetwork';
import { createNativeNotifier } from './nativeNotifier';
import { createNativeSecureStorage } from './nativeSecureStorage';
import { createNativeFileViewer, nativeLinks, nativeShare } from './nativeSharing';
import { NativeVideo } from './NativeVideo';
import { NativeWebView } from './NativeWebView';
import { SystemDatePicker, SystemMap } from './systemComponents';

/** Call once while the bundle loads, because it registers notifee's background handler. */
export function createNativeAdapters(options: { apiUrl: string }): PlatformAdapters {
  // A database of its own, which the app cannot clear through `storage`.
  const flagStorage = createAsyncStorage('device-flags');

  return {
    operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
    storage: createAsyncStorage('belfry'),
    secureStorage: createNativeSecureStorage(createDeviceFlag(flagStorage, 'isInstalled')),
    network: createNativeNetwork(options.apiUrl),
    appState: nativeAppState,
    locale: { getPreferredLanguages: () => getLocales().map(({ languageTag }) => languageTag) },
    files: createNativeFiles(),
    fileViewer: createNativeFileViewer(),
    mediaPicker: nativeMediaPicker,
    documentPicker: nativeDocumentPicker,
    location: createNativeLocation(),
    permissions: { openSettings: () => Linking.openSettings() },
    share: nativeShare,
    links: nativeLinks,
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    notifier: createNativeNotifier(createDeviceFlag(flagStorage, 'hasPromptedForNotifications')),
    components: {
      Map: SystemMap,
      Video: NativeVideo,
      WebView: NativeWebView,
      Gradient: NativeGradient,
      DatePicker: SystemDatePicker,
    },
  };
}
