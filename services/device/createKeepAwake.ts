import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import type {KeepAwake} from '@/services/keepAwake';
import type {Logger} from '@/services/logger';

export function createKeepAwake(logger: Logger): KeepAwake {
  return {
    acquireWakeLock: tag => {
      function logFailure(error: unknown): void {
        logger.logError(`Failed to change wake lock tag=${tag}`, error);
      }

      activateKeepAwakeAsync(tag).catch(logFailure);
      return () => {
        deactivateKeepAwake(tag).catch(logFailure);
      };
    },
  };
}
