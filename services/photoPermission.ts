export type PermissionStatus =
  'undetermined' | 'granted' | 'limited' | 'denied';

export type PhotoPermission = {
  getStatus: () => Promise<PermissionStatus>;
  /** Shows the system prompt, if the system still allows one. */
  requestAccess: () => Promise<PermissionStatus>;
  /**
   * Shows the limited-access picker. iOS resolves before the selection is made
   * and emits a `LibraryChange` later; Android resolves after it.
   */
  presentSelectionPicker: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
};

export function hasPhotoAccess(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'limited';
}
