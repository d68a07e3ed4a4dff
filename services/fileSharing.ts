/** `fileUri` is a `file://` URI; `filename` is the name that recipients see. */
export type SharedFile = {fileUri: string; filename: string};

export type FileSharing = {
  /** Shows the system share sheet. Dismissing it is not an error. */
  shareFiles: (files: readonly SharedFile[]) => Promise<void>;
};
