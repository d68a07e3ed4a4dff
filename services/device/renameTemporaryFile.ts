import {File} from 'expo-file-system';

import {encodePathSegment} from '@/services/device/fileUri';
import {createTemporaryDirectory} from '@/services/device/temporaryDirectory';

/** Resolves to the new URI, in a new directory so that no name collides. */
export async function renameTemporaryFile(
  fileUri: string,
  filename: string,
): Promise<string> {
  const destination = new File(
    createTemporaryDirectory().uri + encodePathSegment(filename),
  );
  await new File(fileUri).move(destination);
  return destination.uri;
}
