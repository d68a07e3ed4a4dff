import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {AppText} from '@/components/common/AppText';
import {DaySelectionButton} from '@/components/library/DaySelectionButton';
import {DayTitle} from '@/components/library/DayTitle';
import {SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import type {DayKey} from '@/domain/dayKey';
import {useGridMetrics} from '@/hooks/library/useGridMetrics';
import {useIsGridCompact} from '@/hooks/library/useIsGridCompact';
import {useLocale} from '@/hooks/useLocale';
import {useServices} from '@/hooks/useServices';
import {useTheme} from '@/hooks/useTheme';
import type {SelectionStore} from '@/store/selectionStore';
import {formatCount, formatNumber} from '@/utils/numberFormat';

type DayHeaderProps = {
  dayKey: DayKey;
  assets: readonly Asset[];
  selectionStore: SelectionStore;
  /** The day may have assets that are not loaded yet. */
  isPartial: boolean;
};

export function DayHeader({
  dayKey,
  assets,
  selectionStore,
  isPartial,
}: DayHeaderProps): ReactNode {
  const {haptics} = useServices();
  const {colors} = useTheme();
  const locale = useLocale();
  const {headerHeight} = useGridMetrics();
  const isCompact = useIsGridCompact();
  const isSelecting = useStore(selectionStore, state => state.isSelecting);
  const isDaySelected = useStore(selectionStore, state =>
    assets.every(asset => state.selectedIds.has(asset.id)),
  );

  function toggleDay(): void {
    haptics.playHaptic('selection');
    selectionStore.getState().setAssetsSelected(assets, !isDaySelected);
  }

  return (
    <View
      style={[
        styles.header,
        {height: headerHeight, backgroundColor: colors.screenBackground},
      ]}
    >
      <DayTitle dayKey={dayKey} height={headerHeight} />
      {!isPartial && !isSelecting && (
        <AppText
          aria-label={formatCount(assets.length, 'item', locale)}
          variant="caption"
          color="textSecondary"
          style={isCompact ? styles.compactCount : styles.count}
        >
          {formatNumber(assets.length, locale)}
        </AppText>
      )}
      {!isPartial && isSelecting && (
        <DaySelectionButton
          dayKey={dayKey}
          isDaySelected={isDaySelected}
          onPress={toggleDay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  count: {marginLeft: SPACING.sm, marginRight: SPACING.lg},
  compactCount: {marginLeft: SPACING.xs, marginRight: SPACING.sm},
});
