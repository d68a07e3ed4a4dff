export type FileSharing = {
  /**
   * Copies the file at a `file://` URI to where other apps can read it, and
   * resolves to the copy's URI. `filename` is the name that recipients see.
   */
  createSharedCopy: (fileUri: string, filename: string) => Promise<string>;
  /** Shows the system share sheet. Dismissing it is not an error. */
  shareFiles: (copyUris: string[]) => Promise<void>;
};
