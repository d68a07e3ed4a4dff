import Plus from 'lucide-react-native/icons/plus';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AlbumRow} from '@/components/albums/AlbumRow';
import {FullAccessState} from '@/components/albums/FullAccessState';
import {NewAlbumForm} from '@/components/albums/NewAlbumForm';
import {IconBadge} from '@/components/common/IconBadge';
import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {LoadErrorState} from '@/components/common/LoadErrorState';
import {Skeleton} from '@/components/common/Skeleton';
import {RADIUS} from '@/constants/theme';
import type {Album} from '@/domain/album';
import {useAlbums} from '@/hooks/useAlbums';

type AlbumPickerProps = {isDisabled: boolean; onSelect: (album: Album) => void};

/** Selects a user album, existing or new. Smart albums are read-only. */
export function AlbumPicker({
  isDisabled,
  onSelect,
}: AlbumPickerProps): ReactNode {
  const {albums, loadStatus, hasAccess} = useAlbums();
  const [isCreating, setIsCreating] = useState(false);

  function selectNewAlbum(album: Album): void {
    setIsCreating(false);
    onSelect(album);
  }

  if (!hasAccess) {
    return (
      <ListGroup>
        <FullAccessState />
      </ListGroup>
    );
  }
  if (isCreating) {
    return <NewAlbumForm onCreated={selectNewAlbum} />;
  }
  if (loadStatus === 'error') {
    return (
      <ListGroup>
        <LoadErrorState />
      </ListGroup>
    );
  }
  if (loadStatus === 'loading') {
    return (
      <View accessible role="progressbar" aria-label="Loading albums">
        <Skeleton style={styles.skeleton} />
      </View>
    );
  }

  return (
    <ListGroup>
      <ListRow
        leading={<IconBadge icon={Plus} diameter={40} />}
        label="New album"
        isDisabled={isDisabled}
        onPress={() => setIsCreating(true)}
      />
      {albums
        .filter(album => album.kind === 'user')
        .map(album => (
          <AlbumRow
            key={album.id}
            album={album}
            isDisabled={isDisabled}
            onPress={onSelect}
          />
        ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {height: 228, borderRadius: RADIUS.card},
});
