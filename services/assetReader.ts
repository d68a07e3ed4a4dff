/**
 * EXIF as the platform returns it: nested under `{TIFF}`, `{Exif}` and `{GPS}`
 * on iOS, flat on Android, empty for a video.
 */
export type RawExif = Record<string, unknown>;

/** Reads one asset's file. Each call is a device request: bound concurrency. */
export type AssetReader = {
  /** Uses no network. Always false on Android. */
  isCloudOnly: (assetId: string) => Promise<boolean>;
  /**
   * Resolves to a `file://` URI of the original. Downloads a cloud-only asset,
   * without progress, and rejects if the download fails or times out.
   */
  getFileUri: (assetId: string) => Promise<string>;
  /** Downloads a cloud-only asset. */
  getExif: (assetId: string) => Promise<RawExif>;
  /** In bytes; null if the original is cloud-only or cannot be measured. */
  getFileSize: (assetId: string) => Promise<number | null>;
  /** The paired movie of a Live Photo, or null if it has none. */
  getLivePhotoVideoUri: (assetId: string) => Promise<string | null>;
};
