import {useLocalSearchParams} from 'expo-router';
import type {ReactNode} from 'react';

import {GridScreen} from '@/components/library/GridScreen';
import {getLibraryTabScope} from '@/domain/grid/libraryTabScope';

export default function LibraryRoute(): ReactNode {
  const {dayKey} = useLocalSearchParams<{dayKey?: string}>();
  return <GridScreen baseScope={getLibraryTabScope(dayKey)} isTab />;
}
