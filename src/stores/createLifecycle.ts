import { createEmitter, type Emitter } from '../utils/createEmitter';

/** The moments at which features do their work. Each feature subscribes when it is created. */
export interface Lifecycle {
  /** Once, before the first screen: read persisted state. Listeners must not use the network. */
  restore: Emitter;
  /** After launch, on each return to the foreground, and when the connection is back. */
  sync: Emitter;
  /** After each `sync` has settled: large downloads, which would delay the news on a slow link. */
  lateSync: Emitter;
  /** In a background run of the system, which lasts at most 30 seconds. */
  backgroundSync: Emitter;
  /** After a sign-out, an expired session or a deleted account: clear all that is private. */
  signOut: Emitter;
  /** After `signOut`, unless the session merely expired: clear unsent work too. */
  explicitSignOut: Emitter;
}

export function createLifecycle(): Lifecycle {
  const sync = createEmitter();
  const lateSync = createEmitter();
  return {
    restore: createEmitter(),
    sync: { subscribe: sync.subscribe, emit: () => sync.emit().then(lateSync.emit) },
    lateSync,
    backgroundSync: createEmitter(),
    signOut: createEmitter(),
    explicitSignOut: createEmitter(),
  };
}
