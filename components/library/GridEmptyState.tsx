import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Images from 'lucide-react-native/icons/images';
import Scan from 'lucide-react-native/icons/scan';
import Video from 'lucide-react-native/icons/video';
import type {ReactNode} from 'react';

import {EmptyState} from '@/components/common/EmptyState';
import {LimitedAccessEmptyState} from '@/components/permission/LimitedAccessEmptyState';
import type {AssetScope} from '@/domain/assetScope';
import {useRemoveDayFilter} from '@/hooks/library/useRemoveDayFilter';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';

type GridEmptyStateProps = {scope: AssetScope; onClearFilter: () => void};

const FILTER_STATES = {
  photos: {icon: Images, title: 'No photos'},
  videos: {icon: Video, title: 'No videos'},
  live: {icon: CircleDotDashed, title: 'No Live Photos'},
  screenshots: {icon: Scan, title: 'No screenshots'},
};

export function GridEmptyState({
  scope,
  onClearFilter,
}: GridEmptyStateProps): ReactNode {
  const {openLibrary, openImport} = useAssetNavigation();
  const {permissionStatus} = usePhotoAccess();
  const removeDayFilter = useRemoveDayFilter(scope.mediaFilter);

  if (scope.mediaFilter !== 'all') {
    return (
      <EmptyState
        {...FILTER_STATES[scope.mediaFilter]}
        message="Nothing here matches this filter."
        action={{label: 'Show all items', onPress: onClearFilter}}
      />
    );
  }

  switch (scope.kind) {
    case 'library':
    case 'latest':
      if (permissionStatus === 'limited') {
        return <LimitedAccessEmptyState />;
      }
      return (
        <EmptyState
          icon={Images}
          title="No photos yet"
          message="Photos and videos that you take or import appear here, day by day."
          action={{label: 'Import files', onPress: openImport}}
        />
      );
    case 'day':
      return (
        <EmptyState
          icon={CalendarX}
          title="Nothing on this day"
          message="There are no photos or videos from this date."
          action={{label: 'Show all days', onPress: removeDayFilter}}
        />
      );
    case 'album':
      return (
        <EmptyState
          icon={Images}
          title="Album is empty"
          message="Select photos in the Library, then choose Add to album."
          action={{label: 'Open Library', onPress: openLibrary}}
        />
      );
    case 'ids':
      return (
        <EmptyState
          icon={Images}
          title="Nothing left here"
          message="These items were deleted, or Vitrine can no longer see them."
          action={{label: 'Open Library', onPress: openLibrary}}
        />
      );
  }
}
