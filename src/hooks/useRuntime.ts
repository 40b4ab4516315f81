import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';
import type { ContentIndex } from '../content/contentIndex';
import type { Stores } from '../stores/createStores';
import type { Runtime } from '../stores/startupStore';

type StoreState<Name extends keyof Stores> = ExtractState<Stores[Name]>;

/** The function-valued fields of `State`, which keep their identity for the store's lifetime. */
type Actions<State> = {
  [
    Key in keyof State as State[Key] extends (...args: never[]) => unknown ? Key : never
  ]: State[Key];
};

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useContent(): ContentIndex {
  return useRuntime().content;
}

function useStoreApi<Name extends keyof Stores>(name: Name) {
  // TypeScript cannot relate `Stores[Name]` to its own state type while `Name` is generic.
  return useRuntime().stores[name] as unknown as StoreApi<StoreState<Name>>;
}

/** Subscribes to the part of store `name` that `selector` returns. */
export function useAppStore<Name extends keyof Stores, Selected>(
  name: Name,
  selector: (state: StoreState<Name>) => Selected,
): Selected {
  return useStore<StoreApi<StoreState<Name>>, Selected>(useStoreApi(name), selector);
}

/** Returns the actions of store `name` without subscribing to it. */
export function useActions<Name extends keyof Stores>(name: Name): Actions<StoreState<Name>> {
  return useStoreApi(name).getInitialState();
}
