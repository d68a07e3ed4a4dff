import type {KeyValueStorage} from '@/services/keyValueStorage';
import type {Logger} from '@/services/logger';
import type {CoreServices} from '@/services/services';

export function createMediaLibraryServices(
  _keyValueStorage: KeyValueStorage,
  _logger: Logger,
): Pick<
  CoreServices,
  'albumLibrary' | 'assetReader' | 'photoLibrary' | 'photoPermission'
> {
  throw new Error('createMediaLibraryServices is not implemented');
}
