import type {ImageContentPosition} from 'expo-image';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import type {Asset} from '@/domain/asset';

type CoverImageProps = {asset: Asset; contentPosition?: ImageContentPosition};

/**
 * Fills a parent that is larger than a thumbnail. PhotoKit has to download a
 * cloud-only asset at that size, so a local thumbnail is shown until then.
 */
export function CoverImage(props: CoverImageProps): ReactNode {
  const assetId = props.asset.id;
  const [displayedAssetId, setDisplayedAssetId] = useState<string>();

  return (
    <>
      {displayedAssetId !== assetId && (
        <View style={styles.thumbnail}>
          <AssetImage
            {...props}
            priority="high"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <AssetImage
        {...props}
        onDisplay={() => setDisplayedAssetId(assetId)}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // expo-image requests the size of its layout, here a fifth of the parent's.
  thumbnail: {position: 'absolute', inset: '40%', transform: [{scale: 5}]},
});
