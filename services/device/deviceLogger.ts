import type {Logger} from '@/services/logger';

export const deviceLogger: Logger = {
  logError: (message, error) => console.error(message, error),
};
