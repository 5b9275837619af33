import type { Unsubscribe } from '@lucerna/mobile/services/device-services';

export interface EventSource<Value> {
  addListener: (listener: (value: Value) => void) => Unsubscribe;
  emitEvent: (value: Value) => void;
}

export function createEventSource<Value>(): EventSource<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (value) => listeners.forEach((listener) => listener(value)),
  };
}
