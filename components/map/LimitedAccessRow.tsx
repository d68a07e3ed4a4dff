import type {ReactNode} from 'react';

import {AppText} from '@/components/common/AppText';
import {SheetRow} from '@/components/map/SheetRow';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';

/** The sheet's form of `LimitedAccessBanner`. */
export function LimitedAccessRow(): ReactNode {
  const {permissionStatus, manageSelection} = usePhotoAccess();

  if (permissionStatus !== 'limited') {
    return null;
  }

  return (
    <SheetRow
      action={{
        label: 'Manage selection',
        variant: 'card',
        onPress: manageSelection,
      }}
    >
      <AppText variant="captionStrong">Only the photos you chose</AppText>
    </SheetRow>
  );
}
