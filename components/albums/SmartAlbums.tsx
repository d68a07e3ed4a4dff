import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AlbumCard} from '@/components/albums/AlbumCard';
import {AlbumRow} from '@/components/albums/AlbumRow';
import {AppText} from '@/components/common/AppText';
import {ListGroup} from '@/components/common/ListGroup';
import {SPACING} from '@/constants/theme';
import type {Album} from '@/domain/album';
import {ALBUM_GAP} from '@/domain/albumGridLayout';
import {useAlbumGridLayout} from '@/hooks/albums/useAlbumGridLayout';
import {useWindowLayout} from '@/hooks/useWindowLayout';

type SmartAlbumsProps = {
  albums: readonly Album[];
  onOpen: (album: Album) => void;
};

const TITLE = 'Smart albums';

/** Rows on a phone, and cards where a row would span a wide window. */
export function SmartAlbums({albums, onOpen}: SmartAlbumsProps): ReactNode {
  const {isWide} = useWindowLayout();
  const {coverSize} = useAlbumGridLayout();

  if (albums.length === 0) {
    return null;
  }
  if (!isWide) {
    return (
      <ListGroup title={TITLE}>
        {albums.map(album => (
          <AlbumRow key={album.id} album={album} onPress={onOpen} />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      <AppText
        role="heading"
        variant="overline"
        color="textSecondary"
        style={styles.title}
      >
        {TITLE}
      </AppText>
      <View style={styles.cards}>
        {albums.map(album => (
          <AlbumCard
            key={album.id}
            album={album}
            coverSize={coverSize}
            onOpen={onOpen}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: {marginVertical: SPACING.sm, paddingHorizontal: 2},
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: ALBUM_GAP,
    rowGap: SPACING.lg,
  },
});
