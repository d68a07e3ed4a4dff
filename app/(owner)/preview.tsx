import {useLocalSearchParams} from 'expo-router';
import type {ReactNode} from 'react';

import {PreviewScreen} from '@/components/preview/PreviewScreen';
import {useRegisteredScope} from '@/hooks/useRegisteredScope';

export default function PreviewRoute(): ReactNode {
  const {scopeId, assetId, hasPaged} = useLocalSearchParams<{
    scopeId?: string;
    assetId?: string;
    hasPaged?: string;
  }>();
  const scope = useRegisteredScope(scopeId);

  return (
    <PreviewScreen
      scope={scope}
      request={{assetId, hasPaged: hasPaged !== undefined}}
    />
  );
}
