import type { PlatformAdapters } from './platform/PlatformAdapters';
import { createCore, type Core, type CoreOptions } from './stores/createCore';
import { createRuntime, type Runtime } from './stores/createRuntime';

/** Every store and service of the app. Screens and background tasks share one container. */
export interface Container extends Core, Runtime {}

export function createContainer(adapters: PlatformAdapters, options: CoreOptions): Container {
  const core = createCore(adapters, options);

  return { ...core, ...createRuntime(core) };
}
