import {
  createObservable,
  type KeyValueStore,
  type Observable,
} from '../../../apps/mobile/src/native';

export interface PersistentState<State> extends Observable<State> {
  updateValue: (patch: Partial<State>) => void;
}

/** State that survives a reload. */
export function createPersistentState<State extends object>(
  storageKey: string,
  defaults: State
): PersistentState<State> {
  const storedState = JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<State>;
  const { getValue, setValue, subscribe } = createObservable<State>({
    ...defaults,
    ...storedState,
  });
  return {
    getValue,
    subscribe,
    updateValue: patch => {
      const state = { ...getValue(), ...patch };
      localStorage.setItem(storageKey, JSON.stringify(state));
      setValue(state);
    },
  };
}

export function createKeyValueStore(namespace: string): KeyValueStore {
  const toStorageKey = (key: string): Promise<string> => Promise.resolve(`${namespace}:${key}`);
  return {
    getItem: async key => localStorage.getItem(await toStorageKey(key)),
    setItem: async (key, value) => localStorage.setItem(await toStorageKey(key), value),
    removeItem: async key => localStorage.removeItem(await toStorageKey(key)),
  };
}
