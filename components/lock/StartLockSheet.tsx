import type {ReactNode} from 'react';

type StartLockSheetProps = {
  isOpen: boolean;
  mode: 'kiosk' | 'exhibition';
  /** Replaces the configured source, for Start Kiosk on a selection. */
  selectedIds?: ReadonlySet<string>;
  onClose: () => void;
};

export function StartLockSheet(_props: StartLockSheetProps): ReactNode {
  return null;
}
