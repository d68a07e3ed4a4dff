import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {ProgressBar} from '@/components/common/ProgressBar';
import {Sheet} from '@/components/common/Sheet';
import {ToolbarButton} from '@/components/common/ToolbarButton';
import {SPACING} from '@/constants/theme';
import {useLocale} from '@/hooks/useLocale';
import {useShareAssets} from '@/hooks/useShareAssets';
import {useTheme} from '@/hooks/useTheme';
import {formatNumber} from '@/utils/numberFormat';

export function ShareAssetsButton({
  assetIds,
}: {
  assetIds: ReadonlySet<string>;
}): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const {shareAssets, preparation, cancelPreparation} = useShareAssets();
  const {readyCount, totalCount} = preparation ?? {
    readyCount: assetIds.size,
    totalCount: assetIds.size,
  };

  return (
    <>
      <ToolbarButton
        label="Share"
        icon={Share}
        isDisabled={assetIds.size === 0}
        onPress={() => shareAssets(Array.from(assetIds))}
      />
      <Sheet
        isOpen={preparation !== null}
        title="Preparing to share"
        subtitle="Originals in the cloud are downloaded first."
        hasCloseButton={false}
        onClose={cancelPreparation}
      >
        <ProgressBar
          label="Preparing to share"
          progress={readyCount / Math.max(1, totalCount)}
        />
        <View style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText variant="captionStrong">
            {formatNumber(readyCount, locale)} of{' '}
            {formatNumber(totalCount, locale)} ready
          </AppText>
        </View>
        <Button
          label="Cancel"
          variant="card"
          size="large"
          onPress={cancelPreparation}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
