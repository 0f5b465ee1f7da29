import type { Unsubscribe } from './Unsubscribe';

export interface EventQueue<Event> {
  emit: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
}

/** An emitter that holds events while it has no listener, and passes them to the next one. */
export function createEventQueue<Event>(): EventQueue<Event> {
  const listeners = new Set<(event: Event) => void>();
  const pendingEvents: Event[] = [];

  return {
    emit(event) {
      if (listeners.size === 0) {
        pendingEvents.push(event);
      }
      listeners.forEach(listener => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      pendingEvents.splice(0).forEach(event => listener(event));
      return () => listeners.delete(listener);
    },
  };
}
