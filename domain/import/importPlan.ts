import {normalizeAlbumTitle} from '@/domain/album';
import {getFileMediaType, type ImportFile} from '@/domain/import/importFile';
import {sortByNaturalPath} from '@/domain/import/naturalOrder';

/** `albumTitle` is null for the files at the root, which join no album. */
export type ImportGroup = {albumTitle: string | null; files: ImportFile[]};

/** Groups and files are in natural name order, and no group is empty. */
export type ImportPlan = {
  groups: ImportGroup[];
  /** The number of files in `groups`. */
  mediaFileCount: number;
  skippedFiles: ImportFile[];
};

function getAlbumTitle({path}: ImportFile): string | null {
  const separatorIndex = path.indexOf('/');
  return separatorIndex === -1
    ? null
    : normalizeAlbumTitle(path.slice(0, separatorIndex));
}

export function buildImportPlan(files: readonly ImportFile[]): ImportPlan {
  const groupsByTitle = new Map<string | null, ImportGroup>();
  const skippedFiles: ImportFile[] = [];

  for (const file of sortByNaturalPath(files)) {
    if (getFileMediaType(file.name) === null) {
      skippedFiles.push(file);
      continue;
    }
    const albumTitle = getAlbumTitle(file);
    const group = groupsByTitle.get(albumTitle) ?? {albumTitle, files: []};
    group.files.push(file);
    groupsByTitle.set(albumTitle, group);
  }

  return {
    groups: Array.from(groupsByTitle.values()),
    mediaFileCount: files.length - skippedFiles.length,
    skippedFiles,
  };
}
