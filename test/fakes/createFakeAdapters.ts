import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { fakeComponents } from './fakeComponents';
import type { FakeAppState, FakeLinks, FakeNetwork } from './fakeDevice';
import { createFakeAppState, createFakeLinks, createFakeNetwork } from './fakeDevice';
import type { FakeFiles } from './fakeFiles';
import { createFakeFiles } from './fakeFiles';
import type { FakeNotifier } from './fakeNotifier';
import { createFakeNotifier } from './fakeNotifier';
import type { FakeSecureStorage, FakeStorage } from './fakeStorage';
import { createFakeSecureStorage, createFakeStorage } from './fakeStorage';
import type { Mocked } from './Mocked';

export interface FakeAdapters extends PlatformAdapters {
  storage: FakeStorage;
  secureStorage: FakeSecureStorage;
  network: FakeNetwork;
  appState: FakeAppState;
  files: FakeFiles;
  links: FakeLinks;
  notifier: FakeNotifier;
  locale: Mocked<PlatformAdapters['locale']>;
  fileViewer: Mocked<PlatformAdapters['fileViewer']>;
  mediaPicker: Mocked<PlatformAdapters['mediaPicker']>;
  documentPicker: Mocked<PlatformAdapters['documentPicker']>;
  location: Mocked<PlatformAdapters['location']>;
  permissions: Mocked<PlatformAdapters['permissions']>;
  share: Mocked<PlatformAdapters['share']>;
  splash: Mocked<PlatformAdapters['splash']>;
}

/**
 * An English, connected phone whose pickers are cancelled and whose location is denied. To simulate
 * a restart, build a second container on the same adapters.
 */
export function createFakeAdapters(): FakeAdapters {
  const network = createFakeNetwork();
  const cancelled = { status: 'cancelled' };
  return {
    operatingSystem: 'ios',
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    network,
    appState: createFakeAppState(),
    files: createFakeFiles(network),
    links: createFakeLinks(),
    notifier: createFakeNotifier(),
    locale: { getPreferredLanguages: jest.fn().mockReturnValue(['en-GB']) },
    fileViewer: { canWebViewRenderPdf: true, open: jest.fn().mockResolvedValue('opened') },
    mediaPicker: {
      takePhoto: jest.fn().mockResolvedValue(cancelled),
      recordVideo: jest.fn().mockResolvedValue(cancelled),
      pickImage: jest.fn().mockResolvedValue(cancelled),
      pickImageOrVideo: jest.fn().mockResolvedValue(cancelled),
    },
    documentPicker: { pickDocument: jest.fn().mockResolvedValue(cancelled) },
    location: {
      hasPermission: jest.fn().mockResolvedValue(false),
      getCurrentPosition: jest.fn().mockResolvedValue({ status: 'denied' }),
    },
    permissions: { openSettings: jest.fn().mockResolvedValue(undefined) },
    share: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    splash: { hide: jest.fn().mockResolvedValue(undefined) },
    components: fakeComponents,
  };
}
