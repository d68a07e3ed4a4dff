import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';

import {EmptyState} from '@/components/common/EmptyState';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';

/** Replaces an empty library's state while photo access is limited. */
export function LimitedAccessEmptyState(): ReactNode {
  const {manageSelection} = usePhotoAccess();

  return (
    <EmptyState
      icon={Images}
      title="No photos chosen"
      message="Vitrine sees only what you choose."
      action={{label: 'Choose photos', onPress: manageSelection}}
    />
  );
}
