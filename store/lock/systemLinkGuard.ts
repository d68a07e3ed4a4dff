/**
 * Module state, because expo-router calls `redirectSystemPath` outside React,
 * where no store is accessible.
 */
let isBlocking = false;

/** Drops incoming links until the returned function is called. */
export function blockSystemLinks(): () => void {
  isBlocking = true;
  return () => {
    isBlocking = false;
  };
}

export function isBlockingSystemLinks(): boolean {
  return isBlocking;
}
