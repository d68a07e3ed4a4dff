import {useServices} from '@/hooks/useServices';

/** How a sentence refers to the import directory. */
export function useDirectoryLabel(): string {
  const {importDirectory} = useServices();
  return importDirectory.sharedDirectoryUri === null
    ? 'the folder you chose'
    : 'the shared folder';
}
