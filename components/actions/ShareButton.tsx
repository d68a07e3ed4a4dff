import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';

import {ToolbarButton} from '@/components/common/ToolbarButton';

export function ShareButton({
  assetIds,
}: {
  assetIds: ReadonlySet<string>;
}): ReactNode {
  return (
    <ToolbarButton
      label="Share"
      icon={Share}
      isDisabled={assetIds.size === 0}
      onPress={() => undefined}
    />
  );
}
