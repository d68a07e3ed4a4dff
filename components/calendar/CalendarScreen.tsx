import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {CalendarHeader} from '@/components/calendar/CalendarHeader';
import {LevelPager} from '@/components/calendar/LevelPager';
import {EmptyState} from '@/components/common/EmptyState';
import {LoadErrorState} from '@/components/common/LoadErrorState';
import {Screen} from '@/components/common/Screen';
import {ScreenHeader} from '@/components/common/ScreenHeader';
import {LimitedAccessBanner} from '@/components/permission/LimitedAccessBanner';
import {LimitedAccessEmptyState} from '@/components/permission/LimitedAccessEmptyState';
import {useCalendarNavigation} from '@/hooks/calendar/useCalendarNavigation';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';

export function CalendarScreen(): ReactNode {
  const {openImport} = useAssetNavigation();
  const calendar = useCalendarNavigation();
  const {size, onLayout} = useLayoutSize();
  const isLimited = usePhotoAccess().permissionStatus === 'limited';
  const hasError = calendar.loadStatus === 'error';
  const isEmpty =
    calendar.source.isComplete && calendar.source.assets.length === 0;
  const hasPages = !hasError && !isEmpty;

  return (
    <Screen>
      {hasPages ? (
        <CalendarHeader calendar={calendar} />
      ) : (
        <ScreenHeader title="Calendar" />
      )}
      <LimitedAccessBanner />
      <View testID="calendar-body" onLayout={onLayout} style={styles.body}>
        {hasError && <LoadErrorState />}
        {isEmpty && isLimited && <LimitedAccessEmptyState />}
        {isEmpty && !isLimited && (
          <EmptyState
            icon={CalendarDays}
            title="No photos yet"
            message="Photos and videos that you take or import appear here by date."
            action={{label: 'Import files', onPress: openImport}}
          />
        )}
        {hasPages && size && <LevelPager calendar={calendar} pageSize={size} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({body: {flex: 1, overflow: 'hidden'}});
