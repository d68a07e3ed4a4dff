import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Chip} from '@/components/common/Chip';
import {SCREEN_MARGIN} from '@/constants/theme';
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
  const dayKey = scope.kind === 'day' ? scope.dayKey : null;
  const mediaFilters = MEDIA_FILTERS.filter(
    mediaFilter => mediaFilter !== 'live' || photoLibrary.hasLivePhotos,
  );

  function selectFilter(mediaFilter: MediaFilter): void {
    haptics.playHaptic('selection');
    onFilterChange(mediaFilter);
  }

  return (
    <ScrollView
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
        <Chip
          key={mediaFilter}
          label={MEDIA_FILTER_LABELS[mediaFilter]}
          isSelected={mediaFilter === scope.mediaFilter}
          onPress={() => selectFilter(mediaFilter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  chips: {gap: 6, paddingHorizontal: SCREEN_MARGIN},
});
