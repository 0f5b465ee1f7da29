import type { AppState, Locale, Network, Permissions, Splash } from './Device';
import type { Files } from './Files';
import type { Location } from './Location';
import type { Notifier } from './Notifier';
import type { DocumentPicker, MediaPicker } from './Pickers';
import type { PlatformComponents } from './PlatformComponents';
import type { FileViewer, Links, Share } from './Sharing';
import type { KeyValueStorage, SecureStorage } from './Storage';

/** Every device service that the app uses. The entry point supplies the implementation. */
export interface PlatformAdapters {
  operatingSystem: 'ios' | 'android';
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: Network;
  appState: AppState;
  locale: Locale;
  files: Files;
  fileViewer: FileViewer;
  mediaPicker: MediaPicker;
  documentPicker: DocumentPicker;
  location: Location;
  permissions: Permissions;
  share: Share;
  links: Links;
  splash: Splash;
  notifier: Notifier;
  components: PlatformComponents;
}
