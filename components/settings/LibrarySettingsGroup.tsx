import {useRouter} from 'expo-router';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type {ReactNode} from 'react';

import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';
import {useServices} from '@/hooks/useServices';

export function LibrarySettingsGroup(): ReactNode {
  const router = useRouter();
  const {deviceInfo} = useServices();
  const {permissionStatus, openSystemSettings} = usePhotoAccess();

  return (
    <ListGroup title="Photos">
      <ListRow
        icon={FolderInput}
        label="Read In"
        description="Import files copied from a computer"
        onPress={() => router.navigate('/settings/import')}
      />
      {deviceInfo.platform === 'ios' && (
        <ListRow
          icon={LayoutGrid}
          label="Widget"
          description="Recent photos on your Home Screen"
          onPress={() => router.navigate('/settings/widget')}
        />
      )}
      <ListRow
        icon={Images}
        label="Photo access"
        value={permissionStatus === 'limited' ? 'Limited' : 'Full'}
        onPress={openSystemSettings}
      />
    </ListGroup>
  );
}
