/** Optional members of a store's state that the app calls at launch. */
export type StoreLifecycle = {
  /** Reads stored state. The splash screen stays until it resolves. */
  restoreState?: () => Promise<void>;
  /** Subscribes to device events and returns the function that unsubscribes. */
  startSync?: () => () => void;
};

type StoreMap = Record<string, {getState: () => StoreLifecycle & object}>;

export async function restoreStores(stores: StoreMap): Promise<void> {
  await Promise.all(
    Object.values(stores).map(async store => store.getState().restoreState?.()),
  );
}

export function startStoreSync(stores: StoreMap): () => void {
  const unsubscribers = Object.values(stores).map(store =>
    store.getState().startSync?.(),
  );
  return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
}
