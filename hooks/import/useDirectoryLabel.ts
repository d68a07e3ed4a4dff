import {useServices} from '@/hooks/useServices';

/** How a sentence refers to the import directory. */
export function useDirectoryLabel(): string {
  const {importDirectory} = useServices();
  return importDirectory.sharedDirectoryUri === null
    ? 'your folder'
    : 'the shared folder';
}
