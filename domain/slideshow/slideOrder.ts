import type {Asset} from '@/domain/asset';

export type Playlist = {
  assets: readonly Asset[];
  isLooping: boolean;
  isShuffled: boolean;
};

/** The position in a playlist. Shuffling builds no permutation up front. */
export type PlaylistCursor = {
  /** The index of the asset selected last. */
  assetIndex: number;
  /** The assets selected in this cycle of a shuffled playlist. */
  visitedIds: ReadonlySet<string>;
  /** The generator's state: an integer from 1 to `MAX_SEED`. */
  seed: number;
};

type Exclusions = {
  failedIds: ReadonlySet<string>;
  /** The asset on screen, which repeats only if there is no other. */
  currentId: string;
};

/** The parameters of the MINSTD random number generator. */
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2_147_483_647;
export const MAX_SEED = RANDOM_MODULUS - 1;

/** Searches from `startIndex` and wraps around; -1 if no asset matches. */
function findIndexFrom(
  assets: readonly Asset[],
  startIndex: number,
  predicate: (assetId: string) => boolean,
): number {
  for (let offset = 0; offset < assets.length; offset++) {
    const assetIndex = (startIndex + offset) % assets.length;
    if (predicate(assets[assetIndex].id)) {
      return assetIndex;
    }
  }
  return -1;
}

function advanceOrderedCursor(
  {assets, isLooping}: Playlist,
  cursor: PlaylistCursor,
  {failedIds}: Exclusions,
): PlaylistCursor | null {
  const assetIndex = findIndexFrom(
    assets,
    cursor.assetIndex + 1,
    assetId => !failedIds.has(assetId),
  );
  const minIndex = isLooping ? 0 : cursor.assetIndex + 1;
  return assetIndex >= minIndex ? {...cursor, assetIndex} : null;
}

function advanceShuffledCursor(
  {assets, isLooping}: Playlist,
  cursor: PlaylistCursor,
  {failedIds, currentId}: Exclusions,
): PlaylistCursor | null {
  const seed = (cursor.seed * RANDOM_MULTIPLIER) % RANDOM_MODULUS;

  function selectAsset(
    visitedIds: ReadonlySet<string>,
    excludedId?: string,
  ): PlaylistCursor | null {
    const assetIndex = findIndexFrom(
      assets,
      seed,
      assetId =>
        assetId !== excludedId &&
        !visitedIds.has(assetId) &&
        !failedIds.has(assetId),
    );
    if (assetIndex === -1) {
      return null;
    }
    const assetId = assets[assetIndex].id;
    return {assetIndex, seed, visitedIds: new Set(visitedIds).add(assetId)};
  }

  const cursorInCycle = selectAsset(cursor.visitedIds, currentId);
  if (cursorInCycle || !isLooping) {
    return cursorInCycle;
  }
  return selectAsset(new Set(), currentId) ?? selectAsset(new Set());
}

/** Null after the last asset without looping, or if every asset has failed. */
export function advanceCursor(
  playlist: Playlist,
  cursor: PlaylistCursor,
  exclusions: Exclusions,
): PlaylistCursor | null {
  return playlist.isShuffled
    ? advanceShuffledCursor(playlist, cursor, exclusions)
    : advanceOrderedCursor(playlist, cursor, exclusions);
}
