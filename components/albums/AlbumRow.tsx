import type {ReactNode} from 'react';

import {AlbumCover} from '@/components/albums/AlbumCover';
import {ListRow} from '@/components/common/ListRow';
import type {Album} from '@/domain/album';
import {useLocale} from '@/hooks/useLocale';
import {formatCount} from '@/utils/numberFormat';

type AlbumRowProps = {
  album: Album;
  isDisabled?: boolean;
  onPress: (album: Album) => void;
};

export function AlbumRow({
  album,
  isDisabled,
  onPress,
}: AlbumRowProps): ReactNode {
  const locale = useLocale();

  return (
    <ListRow
      leading={<AlbumCover assetId={album.coverAssetId} />}
      label={album.title}
      value={formatCount(album.assetCount, 'item', locale)}
      isDisabled={isDisabled}
      onPress={() => onPress(album)}
    />
  );
}
