import X from 'lucide-react-native/icons/x';
import {type ComponentRef, type ReactNode, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Chip} from '@/components/common/Chip';
import {MIN_TOUCH_TARGET, SCREEN_MARGIN} from '@/constants/theme';
import type {AssetScope} from '@/domain/assetScope';
import {MEDIA_FILTERS, type MediaFilter} from '@/domain/mediaFilter';
import {useRemoveDayFilter} from '@/hooks/library/useRemoveDayFilter';
import {useLocale} from '@/hooks/useLocale';
import {useServices} from '@/hooks/useServices';
import {MEDIA_FILTER_LABELS} from '@/utils/assetLabels';
import {formatDay} from '@/utils/dateFormat';

type FilterChipsProps = {
  scope: AssetScope;
  onFilterChange: (mediaFilter: MediaFilter) => void;
};

export function FilterChips({
  scope,
  onFilterChange,
}: FilterChipsProps): ReactNode {
  const {haptics, photoLibrary} = useServices();
  const locale = useLocale();
  const removeDayFilter = useRemoveDayFilter(scope.mediaFilter);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const dayKey = scope.kind === 'day' ? scope.dayKey : null;
  const mediaFilters = MEDIA_FILTERS.filter(
    mediaFilter => mediaFilter !== 'live' || photoLibrary.hasLivePhotos,
  );

  function selectFilter(mediaFilter: MediaFilter): void {
    haptics.playHaptic('selection');
    onFilterChange(mediaFilter);
  }

  /** The chip of a stored filter can lie beyond the edge of the window. */
  function scrollToActiveChip(mediaFilter: MediaFilter, chipX: number): void {
    if (mediaFilter === scope.mediaFilter && mediaFilter !== 'all') {
      scrollViewRef.current?.scrollTo({
        x: chipX - MIN_TOUCH_TARGET,
        animated: false,
      });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      // Resets the scroll offset, so that a new date chip is in view.
      key={dayKey}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {dayKey !== null && (
        <Chip
          label={formatDay(dayKey, 'medium', locale)}
          accessibilityLabel={`Remove date filter, ${formatDay(dayKey, 'long', locale)}`}
          trailingIcon={X}
          isSelected
          onPress={removeDayFilter}
        />
      )}
      {mediaFilters.map(mediaFilter => (
        <View
          key={mediaFilter}
          onLayout={event =>
            scrollToActiveChip(mediaFilter, event.nativeEvent.layout.x)
          }
        >
          <Chip
            label={MEDIA_FILTER_LABELS[mediaFilter]}
            isSelected={mediaFilter === scope.mediaFilter}
            onPress={() => selectFilter(mediaFilter)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  chips: {gap: 6, paddingHorizontal: SCREEN_MARGIN},
});
