import {limitAsync} from 'es-toolkit/promise';
import {z} from 'zod';

import type {Asset} from '@/domain/asset';
import {isValidCoordinate} from '@/domain/coordinate';
import {MS_PER_DAY} from '@/domain/dayKey';
import {
  type AssetLocation,
  type LocationIndex,
  NO_LOCATION,
} from '@/domain/map/assetLocation';
import type {Services} from '@/services/services';

type LocationCache = LocationIndex & {
  setLocation: (asset: Asset, location: AssetLocation) => void;
  getEntryCount: () => number;
  /** Removes the entries of deleted, revoked and modified assets. */
  removeStaleEntries: (assetsById: ReadonlyMap<string, Asset>) => void;
  restoreEntries: () => Promise<void>;
  saveChanges: () => Promise<void>;
};

type CacheEntry = AssetLocation & {modificationTimeMs: number};
type Shard = {key: string; entries: Map<string, CacheEntry>; isDirty: boolean};
type StoredRow = [
  assetId: string,
  modificationTimeMs: number,
  latitude: number | null,
  longitude: number | null,
];

const CACHE_VERSION = 1;
const SHARD_COUNT = 64;
/** Indexing goes by date, so sharding by date lets a save rewrite few shards. */
const SHARD_INTERVAL_MS = 30 * MS_PER_DAY;

function isNumberOrNull(value: unknown): boolean {
  return value === null || typeof value === 'number';
}

function isStoredRow(row: unknown): row is StoredRow {
  return (
    Array.isArray(row) &&
    typeof row[0] === 'string' &&
    typeof row[1] === 'number' &&
    isNumberOrNull(row[2]) &&
    isNumberOrNull(row[3])
  );
}

const storedShardSchema = z.object({
  version: z.literal(CACHE_VERSION),
  // On Hermes, a zod tuple per asset would double the duration of a restore.
  rows: z.custom<StoredRow[]>(
    rows => Array.isArray(rows) && rows.every(isStoredRow),
  ),
});

function createEntry(
  {latitude, longitude}: AssetLocation,
  modificationTimeMs: number,
): CacheEntry {
  return isValidCoordinate(latitude, longitude)
    ? {latitude, longitude, modificationTimeMs}
    : {...NO_LOCATION, modificationTimeMs};
}

function serializeShard({entries}: Shard): string {
  const storedShard: z.infer<typeof storedShardSchema> = {
    version: CACHE_VERSION,
    rows: Array.from(entries, ([assetId, entry]) => [
      assetId,
      entry.modificationTimeMs,
      entry.latitude,
      entry.longitude,
    ]),
  };
  return JSON.stringify(storedShard);
}

export function createLocationCache({
  locationCacheStorage: storage,
  logger,
}: Pick<Services, 'locationCacheStorage' | 'logger'>): LocationCache {
  const shards = Array.from({length: SHARD_COUNT}, (_value, index): Shard => ({
    key: `locations-${index}`,
    entries: new Map(),
    isDirty: false,
  }));

  function getShard({timeMs}: Asset): Shard {
    return shards[
      Math.floor(Math.abs(timeMs) / SHARD_INTERVAL_MS) % SHARD_COUNT
    ];
  }

  function findLocation(asset: Asset): CacheEntry | undefined {
    const entry = getShard(asset).entries.get(asset.id);
    return entry?.modificationTimeMs === asset.modificationTimeMs
      ? entry
      : undefined;
  }

  async function restoreShard(shard: Shard): Promise<void> {
    try {
      const text = await storage.getItem(shard.key);
      const rows =
        text === null ? [] : storedShardSchema.parse(JSON.parse(text)).rows;
      for (const [assetId, modificationTimeMs, latitude, longitude] of rows) {
        shard.entries.set(
          assetId,
          createEntry({latitude, longitude}, modificationTimeMs),
        );
      }
    } catch (error) {
      logger.logError(`Failed to read location cache key=${shard.key}`, error);
      shard.isDirty = true;
    }
  }

  async function saveShard(shard: Shard): Promise<void> {
    shard.isDirty = false;
    try {
      await (shard.entries.size > 0
        ? storage.setItem(shard.key, serializeShard(shard))
        : storage.removeItem(shard.key));
    } catch (error) {
      logger.logError(`Failed to write location cache key=${shard.key}`, error);
      shard.isDirty = true;
    }
  }

  return {
    findLocation,
    setLocation: (asset, location) => {
      const shard = getShard(asset);
      shard.entries.set(
        asset.id,
        createEntry(location, asset.modificationTimeMs),
      );
      shard.isDirty = true;
    },
    getEntryCount: () =>
      shards.reduce((sum, shard) => sum + shard.entries.size, 0),
    removeStaleEntries: assetsById => {
      for (const shard of shards) {
        shard.entries.forEach((entry, assetId) => {
          const asset = assetsById.get(assetId);
          if (!asset || findLocation(asset) !== entry) {
            shard.entries.delete(assetId);
            shard.isDirty = true;
          }
        });
      }
    },
    restoreEntries: async () => {
      // One at a time, so that input is handled between shards.
      for (const shard of shards) {
        await restoreShard(shard);
      }
    },
    saveChanges: limitAsync(async () => {
      for (const shard of shards.filter(({isDirty}) => isDirty)) {
        await saveShard(shard);
      }
    }, 1),
  };
}
