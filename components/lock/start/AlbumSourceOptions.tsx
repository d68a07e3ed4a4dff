import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AlbumCover} from '@/components/albums/AlbumCover';
import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {OptionRow} from '@/components/common/OptionRow';
import {Skeleton} from '@/components/common/Skeleton';
import {RADIUS} from '@/constants/theme';
import {useAlbums} from '@/hooks/useAlbums';
import {useLocale} from '@/hooks/useLocale';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';
import {useStores} from '@/hooks/useStores';
import {formatCount} from '@/utils/numberFormat';

/** The no-access, error and empty states of the album list. */
function NoAlbumsRow(): ReactNode {
  const {albumStore} = useStores();
  const {loadStatus, hasAccess} = useAlbums();
  const {openSystemSettings} = usePhotoAccess();

  if (!hasAccess) {
    return (
      <ListRow
        icon={Settings}
        label="Open Settings"
        description="Albums need full access to your photos"
        onPress={openSystemSettings}
      />
    );
  }
  if (loadStatus === 'error') {
    return (
      <ListRow
        icon={RotateCw}
        label="Retry"
        description="Couldn't load your albums"
        onPress={() => void albumStore.getState().refreshAlbums()}
      />
    );
  }
  return (
    <ListRow
      icon={GalleryVerticalEnd}
      label="No albums yet"
      description="Create one in Albums, or import a folder with Read In"
    />
  );
}

type AlbumSourceOptionsProps = {
  selectedAlbumId: string | null;
  onSelect: (albumId: string) => void;
};

export function AlbumSourceOptions({
  selectedAlbumId,
  onSelect,
}: AlbumSourceOptionsProps): ReactNode {
  const {albums, loadStatus} = useAlbums();
  const locale = useLocale();

  if (loadStatus === 'loading') {
    return <Skeleton style={styles.skeleton} />;
  }

  return (
    <ListGroup title="Albums">
      {albums.length === 0 && <NoAlbumsRow />}
      {albums.map(album => (
        <OptionRow
          key={album.id}
          label={album.title}
          description={formatCount(album.assetCount, 'item', locale)}
          leading={<AlbumCover assetId={album.coverAssetId} />}
          isSelected={album.id === selectedAlbumId}
          onSelect={() => onSelect(album.id)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {height: 192, borderRadius: RADIUS.card},
});
