/** Optional members of a store's state that the app calls once, at launch. */
type StoreLifecycle = {
  /** Reads stored state. The splash screen stays until it resolves. */
  restoreState?: () => Promise<void>;
  /** Subscribes to device events until the process ends. */
  startSync?: () => void;
};

type StoreMap = Record<string, {getState: () => StoreLifecycle & object}>;

export async function restoreStores(stores: StoreMap): Promise<void> {
  await Promise.all(
    Object.values(stores).map(async store => store.getState().restoreState?.()),
  );
}

export function startStoreSync(stores: StoreMap): void {
  Object.values(stores).forEach(store => store.getState().startSync?.());
}
