import { AppRegistry } from 'react-native';

import { registerBackgroundSync } from '../src/platform/native/registerBackgroundSync';
import { createFakeAdapters } from './fakes/createFakeAdapters';

const mockAdapters = createFakeAdapters();

jest.mock('../src/platform/native/createNativeAdapters', () => ({
  createNativeAdapters: () => mockAdapters,
}));
jest.mock('../src/platform/native/registerBackgroundSync', () => ({
  registerBackgroundSync: jest.fn(),
}));

// Loads index.js as Android does for a background run: without `crypto`, and without mounting it.
beforeAll(() => {
  Reflect.deleteProperty(globalThis, 'crypto');
  jest.requireActual('../index');
});

it('polyfills crypto.getRandomValues', () => {
  expect(globalThis).toHaveProperty('crypto.getRandomValues', expect.any(Function));
});

it('registers the component that the native projects start', () => {
  expect(AppRegistry.getAppKeys()).toContain('Belfry');
});

it('registers the background sync', () => {
  expect(registerBackgroundSync).toHaveBeenCalledTimes(1);
});

it('starts nothing until the component is mounted', () => {
  expect(mockAdapters.secureStorage.get).not.toHaveBeenCalled();
});
