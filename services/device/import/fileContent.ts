import {type File, FileMode} from 'expo-file-system';
import {ImageManipulator} from 'expo-image-manipulator';
import {Platform} from 'react-native';

import {
  getFileMediaType,
  isVideoHeader,
  VIDEO_HEADER_BYTE_COUNT,
} from '@/domain/import/importFile';
import type {FileDefect} from '@/domain/import/importJob';
import {renderImage} from '@/services/device/renderImage';

const DECODE_BOUNDS = {maxWidth: 64, maxHeight: 64};

export function computeDigest(file: File): Promise<string> {
  return file.digest('SHA-256');
}

function isDecodablePhoto(file: File): Promise<boolean> {
  const context = ImageManipulator.manipulate(file.uri, DECODE_BOUNDS);
  return renderImage(context, () => true).catch(() => false);
}

async function hasVideoHeader(file: File): Promise<boolean> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return isVideoHeader(await handle.readBytes(VIDEO_HEADER_BYTE_COUNT));
  } finally {
    handle.close();
  }
}

export async function findDefect(file: File): Promise<FileDefect | null> {
  if (file.size === 0) {
    return 'empty';
  }
  // PhotoKit rejects an undecodable file, but MediaStore stores any bytes.
  if (Platform.OS !== 'android') {
    return null;
  }
  const isValid =
    getFileMediaType(file.name) === 'video'
      ? await hasVideoHeader(file)
      : await isDecodablePhoto(file);
  return isValid ? null : 'undecodable';
}
