// Hermes lacks crypto.getRandomValues, so this polyfill precedes every other import.
import 'react-native-get-random-values';

import { useEffect } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createContainer } from './src/container';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { registerBackgroundSync } from './src/platform/native/registerBackgroundSync';

// Babel inlines the variable, and requires it for a release. The default is `npm run dev`'s server.
const apiUrl = process.env.BELFRY_API_URL || (__DEV__ && 'http://127.0.0.1:8080');

const container = createContainer(createNativeAdapters({ apiUrl }), { apiUrl });

// Android also loads this file for a background run, which mounts nothing and so starts nothing.
function Root() {
  useEffect(() => {
    void container.start();
    return container.stop;
  }, []);

  return <App container={container} />;
}

registerBackgroundSync(container.runBackgroundSync);
AppRegistry.registerComponent(appName, () => Root);
