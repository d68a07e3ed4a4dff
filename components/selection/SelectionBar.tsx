import type {ReactNode} from 'react';

import {Toolbar} from '@/components/common/Toolbar';

type SelectionBarProps = {
  selectedIds: ReadonlySet<string>;
  /** An action has completed, so selection mode ends. */
  onComplete: () => void;
};

export function SelectionBar(_props: SelectionBarProps): ReactNode {
  return <Toolbar>{null}</Toolbar>;
}
