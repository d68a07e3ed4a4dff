import type {Asset} from '@/domain/asset';
import type {Coordinate} from '@/domain/coordinate';

/** Reads locations from the asset files, where a listing has none. */
export type LocationReader = {
  /** True on Android. On iOS the other members must not be called. */
  isRequired: boolean;
  /** Without ACCESS_MEDIA_LOCATION, every file appears to have no location. */
  hasLocationAccess: () => Promise<boolean>;
  /**
   * `assets` is newest first. Resolves to the unvalidated coordinate per asset
   * id, null for a video or a photo without one. Omits unreadable files.
   */
  readLocations: (
    assets: readonly Asset[],
  ) => Promise<Map<string, Coordinate | null>>;
};
