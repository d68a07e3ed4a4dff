import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import type {KeepAwake} from '@/services/keepAwake';
import type {Logger} from '@/services/logger';

export function createKeepAwake(logger: Logger): KeepAwake {
  return {
    acquireWakeLock: tag => {
      function logFailure(error: unknown): void {
        logger.logError(`Failed to change wake lock tag=${tag}`, error);
      }

      function releaseWakeLock(): void {
        deactivateKeepAwake(tag).catch(logFailure);
      }

      // Android rejects a release while it recreates the activity, and does not
      // flag the new window as long as that tag is still held.
      releaseWakeLock();
      activateKeepAwakeAsync(tag).catch(logFailure);
      return releaseWakeLock;
    },
  };
}
