import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AlbumCover} from '@/components/albums/AlbumCover';
import {AppText} from '@/components/common/AppText';
import {PeekArea, type PeekTarget} from '@/components/peek/PeekArea';
import {PeekPressable} from '@/components/peek/PeekPressable';
import {SPACING} from '@/constants/theme';
import type {Album} from '@/domain/album';
import type {Size} from '@/domain/geometry';
import {useAsset} from '@/hooks/useAsset';
import {useLocale} from '@/hooks/useLocale';
import {formatCount} from '@/utils/numberFormat';

type AlbumCardProps = {
  album: Album;
  coverSize: Size;
  onOpen: (album: Album) => void;
};

export function AlbumCard({
  album,
  coverSize,
  onOpen,
}: AlbumCardProps): ReactNode {
  const coverAsset = useAsset(album.coverAssetId);
  const countLabel = formatCount(album.assetCount, 'item', useLocale());

  function getPeekTarget(): PeekTarget | null {
    return coverAsset
      ? {
          assets: [coverAsset],
          title: album.title,
          subtitle: countLabel,
          onOpen: () => onOpen(album),
        }
      : null;
  }

  return (
    <PeekArea getTarget={getPeekTarget} style={{width: coverSize.width}}>
      <PeekPressable
        aria-label={`${album.title}, ${countLabel}`}
        onPress={() => onOpen(album)}
      >
        <AlbumCover assetId={album.coverAssetId} {...coverSize} />
        <AppText
          variant="bodyStrong"
          numberOfLines={2}
          style={[styles.text, styles.title]}
        >
          {album.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {countLabel}
        </AppText>
      </PeekPressable>
    </PeekArea>
  );
}

const styles = StyleSheet.create({
  text: {paddingHorizontal: 2},
  title: {marginTop: SPACING.xs + 2},
});
