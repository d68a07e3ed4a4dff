import {useLocalSearchParams} from 'expo-router';
import type {ReactNode} from 'react';

import {SlideshowScreen} from '@/components/slideshow/SlideshowScreen';

export default function SlideshowRoute(): ReactNode {
  const {scopeId, assetId} = useLocalSearchParams<{
    scopeId?: string;
    assetId?: string;
  }>();

  return <SlideshowScreen scopeId={scopeId} initialAssetId={assetId} />;
}
