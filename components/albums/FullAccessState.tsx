import FolderLock from 'lucide-react-native/icons/folder-lock';
import type {ReactNode} from 'react';

import {EmptyState} from '@/components/common/EmptyState';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';

export function FullAccessState(): ReactNode {
  const {openSystemSettings} = usePhotoAccess();

  return (
    <EmptyState
      icon={FolderLock}
      title="Albums need full access"
      message="To use your albums, choose Full Access in Settings."
      action={{
        label: 'Allow full access',
        variant: 'primary',
        onPress: openSystemSettings,
      }}
    />
  );
}
