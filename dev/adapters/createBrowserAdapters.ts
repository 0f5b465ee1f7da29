import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { createBrowserAppState } from './browserAppState';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFiles } from './browserFiles';
import { BrowserGradient } from './BrowserGradient';
import { browserLocation } from './browserLocation';
import { BrowserMap } from './BrowserMap';
import { createBrowserNetwork } from './browserNetwork';
import { createBrowserNotifier } from './browserNotifier';
import { showPermissionSettings } from './browserPermissions';
import { browserDocumentPicker, browserMediaPicker } from './browserPickers';
import { browserLinks, createBrowserFileViewer, createBrowserShare } from './browserSharing';
import { browserSecureStorage, browserStorage } from './browserStorage';
import { BrowserVideo } from './BrowserVideo';
import { BrowserWebView } from './BrowserWebView';

export async function createBrowserAdapters(options: {
  apiUrl: string;
}): Promise<PlatformAdapters> {
  const files = await createBrowserFiles();
  const appState = createBrowserAppState();

  return {
    operatingSystem: 'android',
    storage: browserStorage,
    secureStorage: browserSecureStorage,
    network: createBrowserNetwork(options.apiUrl),
    appState,
    locale: { getPreferredLanguages: () => [...navigator.languages] },
    files,
    fileViewer: createBrowserFileViewer(files),
    mediaPicker: browserMediaPicker,
    documentPicker: browserDocumentPicker,
    location: browserLocation,
    permissions: { openSettings: () => appState.runInOtherApp(showPermissionSettings) },
    share: createBrowserShare(files),
    links: browserLinks,
    splash: { hide: () => Promise.resolve(document.getElementById('splash')?.remove()) },
    notifier: createBrowserNotifier(),
    components: {
      Map: BrowserMap,
      Video: BrowserVideo,
      WebView: BrowserWebView,
      Gradient: BrowserGradient,
      DatePicker: BrowserDatePicker,
    },
  };
}
