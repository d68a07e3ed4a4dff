import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import Share from 'react-native-share';

import {normalizeFileUri} from '@/services/device/fileUri';
import {createTemporaryDirectory} from '@/services/device/temporaryDirectory';
import type {FileSharing} from '@/services/fileSharing';

/** Path separators, and URI syntax that the native modules leave unescaped. */
const UNSAFE_CHARACTER_PATTERN = /["#%*/:<>?[\\\]^`{|}]/g;

/** Both libraries serve files only from the app's cache. */
async function createSharedCopy(
  fileUri: string,
  filename: string,
): Promise<string> {
  const sourceFile = new File(fileUri);
  const safeFilename = filename.replace(UNSAFE_CHARACTER_PATTERN, '_');
  const baseName = safeFilename.replace(/\.[^.]*$/, '') || 'Photo';
  // An asset edited in Photos can have another format than its name says.
  const cacheFile = new File(
    createTemporaryDirectory(),
    baseName + sourceFile.extension,
  );
  await sourceFile.copy(cacheFile);
  // On Android, react-native-share derives the media type from this URI.
  return normalizeFileUri(cacheFile.uri);
}

export function createFileSharing(): FileSharing {
  return {
    createSharedCopy,
    shareFiles: async urls => {
      if (urls.length === 1) {
        await shareAsync(urls[0]);
      } else {
        await Share.open({urls, failOnCancel: false});
      }
    },
  };
}
