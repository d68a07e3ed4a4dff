import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useScrollToTop} from 'expo-router';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {type ReactNode, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {AlbumCard} from '@/components/albums/AlbumCard';
import {SmartAlbums} from '@/components/albums/SmartAlbums';
import {Notice} from '@/components/common/Notice';
import {SCREEN_MARGIN, SPACING} from '@/constants/theme';
import type {Album} from '@/domain/album';
import {ALBUM_GAP} from '@/domain/albumGridLayout';
import {useAlbumGridAnchor} from '@/hooks/albums/useAlbumGridAnchor';
import {useAlbumGridLayout} from '@/hooks/albums/useAlbumGridLayout';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';

const EMPTY_NOTICE = {
  title: 'No albums of your own yet',
  message: 'Use the plus button to create one.',
};
/** Android lists a directory only through its accessible files. */
const LIMITED_ACCESS_NOTICE = {
  title: 'No albums to show',
  message: 'Vitrine sees only the albums of the photos you chose.',
};

export function AlbumGrid({albums}: {albums: readonly Album[]}): ReactNode {
  const {columnCount, coverSize} = useAlbumGridLayout();
  const {openGrid} = useAssetNavigation();
  const isAccessLimited = usePhotoAccess().permissionStatus === 'limited';
  const listRef = useRef<FlashListRef<Album>>(null);
  const anchorFirstRow = useAlbumGridAnchor(listRef, {columnCount, coverSize});
  const smartAlbums = albums.filter(album => album.kind === 'smart');

  useScrollToTop(listRef);

  function openAlbum(album: Album): void {
    openGrid({kind: 'album', albumId: album.id, mediaFilter: 'all'});
  }

  return (
    <FlashList
      ref={listRef}
      testID="album-grid"
      data={albums.filter(album => album.kind === 'user')}
      keyExtractor={album => album.id}
      numColumns={columnCount}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      onScroll={anchorFirstRow}
      renderItem={({item: album}) => (
        <View style={styles.cell}>
          <AlbumCard album={album} coverSize={coverSize} onOpen={openAlbum} />
        </View>
      )}
      ListEmptyComponent={
        <View style={styles.cell}>
          <Notice
            icon={FolderPlus}
            {...(isAccessLimited ? LIMITED_ACCESS_NOTICE : EMPTY_NOTICE)}
          />
        </View>
      }
      ListFooterComponent={
        <View style={styles.cell}>
          <SmartAlbums albums={smartAlbums} onOpen={openAlbum} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN - ALBUM_GAP / 2,
  },
  cell: {paddingHorizontal: ALBUM_GAP / 2, paddingBottom: SPACING.lg},
});
