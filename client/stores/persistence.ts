import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

type Store<State> = UseBoundStore<StoreApi<State>>;

// Changing the shape of a stored state needs a higher version and a `migrate` function.
const STORAGE_VERSION = 1;

const restoreCallbacks: (() => Promise<void> | void)[] = [];
const userResetCallbacks: (() => void)[] = [];

/** Creates a store that survives a restart and belongs to the phone. */
export function createDeviceStore<State>(name: string, initialState: State): Store<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `rawan:${name}`,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  restoreCallbacks.push(store.persist.rehydrate);
  return store;
}

/** Creates a store that survives a restart and is emptied before another user can see it. */
export function createUserStore<State>(name: string, initialState: State): Store<State> {
  const store = createDeviceStore(name, initialState);
  userResetCallbacks.push(() => store.setState(initialState, true));
  return store;
}

export async function restoreStores(): Promise<void> {
  await Promise.all(restoreCallbacks.map((restore) => restore()));
}

export async function resetUserStores(): Promise<void> {
  // With the persist middleware, setState returns the pending write.
  await Promise.all(userResetCallbacks.map((reset) => reset()));
}
