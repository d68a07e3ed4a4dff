import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactNode, useState} from 'react';

import {AlbumGrid} from '@/components/albums/AlbumGrid';
import {AlbumGridSkeleton} from '@/components/albums/AlbumGridSkeleton';
import {FullAccessState} from '@/components/albums/FullAccessState';
import {NewAlbumForm} from '@/components/albums/NewAlbumForm';
import {EmptyState} from '@/components/common/EmptyState';
import {IconButton} from '@/components/common/IconButton';
import {LoadErrorState} from '@/components/common/LoadErrorState';
import {Screen} from '@/components/common/Screen';
import {ScreenHeader} from '@/components/common/ScreenHeader';
import {Sheet} from '@/components/common/Sheet';
import {LimitedAccessBanner} from '@/components/permission/LimitedAccessBanner';
import type {Album} from '@/domain/album';
import {useAlbums} from '@/hooks/useAlbums';
import {useStores} from '@/hooks/useStores';

export function AlbumsScreen(): ReactNode {
  const {toastStore} = useStores();
  const {albums, loadStatus, hasAccess} = useAlbums();
  const [isFormOpen, setIsFormOpen] = useState(false);

  function confirmCreation(album: Album): void {
    setIsFormOpen(false);
    toastStore.getState().showToast(`Created “${album.title}”`);
  }

  function renderContent(): ReactNode {
    if (!hasAccess) {
      return <FullAccessState />;
    }
    if (loadStatus === 'loading') {
      return <AlbumGridSkeleton />;
    }
    if (loadStatus === 'error') {
      return <LoadErrorState />;
    }
    if (albums.length === 0) {
      return (
        <EmptyState
          icon={FolderPlus}
          title="No albums yet"
          message="Collect a trip, or the catalog you want to put on display."
          action={{
            label: 'Create an album',
            onPress: () => setIsFormOpen(true),
          }}
        />
      );
    }
    return <AlbumGrid albums={albums} />;
  }

  return (
    <Screen>
      <ScreenHeader title="Albums">
        {hasAccess && (
          <IconButton
            label="New album"
            icon={Plus}
            variant="primary"
            isDisabled={loadStatus !== 'complete'}
            onPress={() => setIsFormOpen(true)}
          />
        )}
      </ScreenHeader>
      {hasAccess && <LimitedAccessBanner />}
      {renderContent()}
      <Sheet
        isOpen={isFormOpen}
        title="New album"
        onClose={() => setIsFormOpen(false)}
      >
        <NewAlbumForm onCreated={confirmCreation} />
      </Sheet>
    </Screen>
  );
}
