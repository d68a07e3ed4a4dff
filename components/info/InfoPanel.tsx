import type {ReactNode} from 'react';

import type {Asset} from '@/domain/asset';

type InfoPanelProps = {
  asset: Asset;
  /** `bottom` is a sheet with a handle; `side` is a panel at the right edge. */
  placement: 'bottom' | 'side';
  onClose: () => void;
};

/** Fills the frame that Preview gives it and applies its own safe-area insets. */
export function InfoPanel(_props: InfoPanelProps): ReactNode {
  return null;
}
