// Uses no timer, because Android runs none while the app is paused, even during a background fetch.
import type { KeyValueStorage } from '../services/device-services';
import { coalesceCalls } from '../utilities/coalesce-calls';
import { type AppStore, rehydrateState } from './create-store';

/** The number is the format version of everything that the app stores. */
const STORAGE_KEY_PREFIX = 'lucerna.v1.';
const SLICE_NAMES = ['account', 'offlineCopies'] as const;

/** Neither member rejects. */
export interface Persistence {
  rehydration: Promise<void>;
  /** Resolves once the current state is in storage. */
  flushState: () => Promise<void>;
}

/** Resolves to undefined if the value is missing or unreadable. */
export async function readStoredValue(storage: KeyValueStorage, name: string): Promise<unknown> {
  try {
    return JSON.parse((await storage.getItem(STORAGE_KEY_PREFIX + name)) ?? 'null') ?? undefined;
  } catch (error) {
    console.error(error);
    return undefined;
  }
}

export function writeStoredValue(storage: KeyValueStorage, name: string, value: unknown): Promise<void> {
  return storage.setItem(STORAGE_KEY_PREFIX + name, JSON.stringify(value));
}

export function removeStoredValue(storage: KeyValueStorage, name: string): Promise<void> {
  return storage.removeItem(STORAGE_KEY_PREFIX + name);
}

/** Loads the stored slices into `store`, then writes each one whenever it changes. */
export function persistStore(store: AppStore, storage: KeyValueStorage): Persistence {
  const storedSlices: Record<string, unknown> = {};

  const rehydration = Promise.all(
    SLICE_NAMES.map(async (name) => (storedSlices[name] = await readStoredValue(storage, name))),
  ).then(() => {
    store.dispatch(rehydrateState(storedSlices));
  });

  const flushState = coalesceCalls(async () => {
    await rehydration;
    for (const name of SLICE_NAMES) {
      const slice = store.getState()[name];
      if (slice !== storedSlices[name])
        await writeStoredValue(storage, name, slice).then(() => (storedSlices[name] = slice), console.error);
    }
  });
  store.subscribe(() => void flushState());

  return { rehydration, flushState };
}
