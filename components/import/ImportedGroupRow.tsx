import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '@/components/common/AppPressable';
import {AssetImage} from '@/components/common/AssetImage';
import {ListRow} from '@/components/common/ListRow';
import {ThumbnailStrip} from '@/components/import/ThumbnailStrip';
import type {AssetScope} from '@/domain/assetScope';
import type {ImportedGroup} from '@/domain/import/importJob';
import {useAsset} from '@/hooks/useAsset';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useLocale} from '@/hooks/useLocale';
import {ROOT_GROUP_LABEL} from '@/utils/importLabels';
import {formatCount} from '@/utils/numberFormat';

/** Empty until the library has listed the new asset. */
function ImportedThumbnail({assetId}: {assetId: string}): ReactNode {
  const asset = useAsset(assetId);
  return asset && <AssetImage asset={asset} style={StyleSheet.absoluteFill} />;
}

export function ImportedGroupRow({group}: {group: ImportedGroup}): ReactNode {
  const locale = useLocale();
  const {openGrid} = useAssetNavigation();
  const {album, assetIds} = group;
  const scope: AssetScope = album
    ? {kind: 'album', albumId: album.id, mediaFilter: 'all'}
    : {kind: 'ids', title: 'Imported', assetIds, mediaFilter: 'all'};

  return (
    <View>
      <ListRow
        icon={album ? Folder : Images}
        label={album?.title ?? ROOT_GROUP_LABEL}
        value={formatCount(assetIds.length, 'item', locale)}
        onPress={() => openGrid(scope)}
      />
      {/* The row above is the accessible control for the same action. */}
      <AppPressable aria-hidden tabIndex={-1} onPress={() => openGrid(scope)}>
        <ThumbnailStrip
          sources={assetIds}
          renderImage={assetId => <ImportedThumbnail assetId={assetId} />}
        />
      </AppPressable>
    </View>
  );
}
