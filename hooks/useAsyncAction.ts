import {useRef, useState} from 'react';

import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';

export type AsyncAction<Arguments extends unknown[] = []> = {
  runAction: (...actionArguments: Arguments) => void;
  isPending: boolean;
};

/**
 * Ignores calls while `action` is pending, so a double tap runs it once. A
 * rejection is logged and shown to the user as `errorMessage`.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  errorMessage: string,
): AsyncAction<Arguments> {
  const {logger} = useServices();
  const {toastStore} = useStores();
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  function updatePending(nextIsPending: boolean): void {
    isPendingRef.current = nextIsPending;
    setIsPending(nextIsPending);
  }

  function runAction(...actionArguments: Arguments): void {
    if (isPendingRef.current) {
      return;
    }
    updatePending(true);
    // The executor turns a synchronous throw into a rejection.
    new Promise(resolve => resolve(action(...actionArguments)))
      .catch((error: unknown) => {
        logger.logError(`Action rejected, errorMessage=${errorMessage}`, error);
        toastStore.getState().showToast(errorMessage, 'error');
      })
      .finally(() => updatePending(false));
  }

  return {runAction, isPending};
}
