import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {AppPressable} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {DayTitle, MAX_HEADER_FONT_SCALE} from '@/components/library/DayTitle';
import {SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import type {DayKey} from '@/domain/dayKey';
import {DAY_HEADER_HEIGHT} from '@/domain/grid/gridLayout';
import {useLocale} from '@/hooks/useLocale';
import {useServices} from '@/hooks/useServices';
import {useTheme} from '@/hooks/useTheme';
import type {SelectionStore} from '@/store/selectionStore';
import {formatDay} from '@/utils/dateFormat';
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
  const isSelecting = useStore(selectionStore, state => state.isSelecting);
  const isDaySelected = useStore(selectionStore, state =>
    assets.every(asset => state.selectedIds.has(asset.id)),
  );
  const actionLabel = isDaySelected ? 'Deselect' : 'Select';

  function toggleDay(): void {
    haptics.playHaptic('selection');
    selectionStore.getState().setAssetsSelected(assets, !isDaySelected);
  }

  return (
    <View style={[styles.header, {backgroundColor: colors.screenBackground}]}>
      <DayTitle dayKey={dayKey} />
      {!isPartial && !isSelecting && (
        <AppText
          aria-label={formatCount(assets.length, 'item', locale)}
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.trailingText}
        >
          {formatNumber(assets.length, locale)}
        </AppText>
      )}
      {!isPartial && isSelecting && (
        <AppPressable
          aria-label={`${actionLabel} ${formatDay(dayKey, 'long', locale)}`}
          onPress={toggleDay}
          style={styles.button}
        >
          <AppText
            variant="captionStrong"
            color="accent"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.trailingText}
          >
            {actionLabel}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: DAY_HEADER_HEIGHT,
  },
  button: {alignSelf: 'stretch', justifyContent: 'center'},
  trailingText: {paddingHorizontal: SPACING.lg},
});
