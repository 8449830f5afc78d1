import type { ObservableFlag } from '@courier/client/ports';
import { createStore } from 'zustand/vanilla';

export interface WritableFlag extends ObservableFlag {
  get: () => boolean;
  set: (value: boolean) => void;
}

export function createWritableFlag(initialValue: boolean): WritableFlag {
  const store = createStore(() => initialValue);
  return { get: store.getState, set: (value) => store.setState(value), subscribe: store.subscribe };
}
