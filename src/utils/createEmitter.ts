import type { Unsubscribe } from '../platform/Unsubscribe';

type Listener = () => unknown;

export interface Emitter {
  subscribe: (listener: Listener) => Unsubscribe;
  /** Resolves once every listener has settled. A failing listener does not affect the others. */
  emit: () => Promise<void>;
}

export function createEmitter(): Emitter {
  const listeners = new Set<Listener>();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit() {
      await Promise.allSettled([...listeners].map(listener => Promise.resolve().then(listener)));
    },
  };
}
