import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {AppPressable} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import type {DayKey} from '@/domain/dayKey';
import {DAY_HEADER_HEIGHT} from '@/domain/grid/gridLayout';
import {useLocale} from '@/hooks/useLocale';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import {useTheme} from '@/hooks/useTheme';
import type {SelectionStore} from '@/store/selectionStore';
import {formatDay} from '@/utils/dateFormat';
import {formatDayTitle} from '@/utils/gridLabels';
import {formatCount, formatNumber} from '@/utils/numberFormat';

type DayHeaderProps = {
  dayKey: DayKey;
  assets: readonly Asset[];
  selectionStore: SelectionStore;
  /** The day may have assets that are not loaded yet. */
  isPartial: boolean;
};

/** The largest text that fits the fixed row height on one line. */
const MAX_FONT_SCALE = 1.6;

export function DayHeader({
  dayKey,
  assets,
  selectionStore,
  isPartial,
}: DayHeaderProps): ReactNode {
  const {haptics} = useServices();
  const {deviceStore} = useStores();
  const {colors} = useTheme();
  const locale = useLocale();
  const todayKey = useStore(deviceStore, state => state.todayKey);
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
      <AppText
        role="heading"
        variant="bodyStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {formatDayTitle(dayKey, todayKey, locale)}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.weekday}
      >
        {formatDay(dayKey, 'weekday', locale)}
      </AppText>
      {!isPartial && !isSelecting && (
        <AppText
          aria-label={formatCount(assets.length, 'item', locale)}
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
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
            maxFontSizeMultiplier={MAX_FONT_SCALE}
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
  title: {flexShrink: 1},
  // The top margin aligns the baseline with the title's.
  weekday: {flex: 1, marginLeft: SPACING.sm, marginTop: 1},
  button: {alignSelf: 'stretch', justifyContent: 'center'},
  trailingText: {paddingHorizontal: SPACING.lg},
});
