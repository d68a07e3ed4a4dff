/** `filename` without its last extension. A leading dot is part of the stem. */
export function getFilenameStem(filename: string): string {
  const dotIndex = filename.lastIndexOf('.');
  return dotIndex > 0 ? filename.slice(0, dotIndex) : filename;
}
