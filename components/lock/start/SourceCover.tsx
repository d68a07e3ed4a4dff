import type {LucideIcon} from 'lucide-react-native';
import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import {Icon} from '@/components/common/Icon';
import {RADIUS} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {useTheme} from '@/hooks/useTheme';

type SourceCoverProps = {
  size?: number;
  asset?: Asset;
  /** Shown if there is no `asset`. */
  icon?: LucideIcon;
};

export function SourceCover({
  size = 40,
  asset,
  icon = Images,
}: SourceCoverProps): ReactNode {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.cover,
        {width: size, height: size, backgroundColor: colors.controlBackground},
      ]}
    >
      {asset ? (
        <AssetImage asset={asset} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={icon} color="accent" strokeWidth={1.75} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cell,
    overflow: 'hidden',
  },
});
