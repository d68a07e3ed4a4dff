import type {RawAsset} from '@/domain/asset';
import type {RawExif} from '@/services/assetReader';

/** A listed asset, with what a phone reveals only on request. */
export type AssetRecord = RawAsset & {
  isCloudOnly?: boolean;
  exif?: RawExif;
  fileSize?: number;
  /** The movie of a video or a Live Photo, whose `uri` is a still image. */
  videoUri?: string;
};

export type AlbumRecord = {
  id: string;
  title: string;
  kind: 'user' | 'smart';
  assetIds: string[];
};

/** `path` is relative to the import directory. */
export type ImportFileRecord = {path: string; uri: string};

export type LibraryData = {
  assets: AssetRecord[];
  albums: AlbumRecord[];
  importFiles: ImportFileRecord[];
};
