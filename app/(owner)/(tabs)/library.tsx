import {useLocalSearchParams} from 'expo-router';
import type {ReactNode} from 'react';

import {DoubleTapGuard} from '@/components/common/DoubleTapGuard';
import {GridScreen} from '@/components/library/GridScreen';
import {getLibraryTabScope} from '@/domain/grid/libraryTabScope';

export default function LibraryRoute(): ReactNode {
  const {dayKey} = useLocalSearchParams<{dayKey?: string}>();

  return (
    <>
      <GridScreen baseScope={getLibraryTabScope(dayKey)} isTab />
      {dayKey !== undefined && <DoubleTapGuard key={dayKey} />}
    </>
  );
}
