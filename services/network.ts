/** An unknown network state counts as online. */
export type Network = {
  isOnline: () => Promise<boolean>;
  subscribeToState: (listener: (isOnline: boolean) => void) => () => void;
};
