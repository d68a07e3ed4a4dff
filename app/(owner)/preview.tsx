import {useLocalSearchParams, useRoute} from 'expo-router';
import type {ReactNode} from 'react';

import {PreviewScreen} from '@/components/preview/PreviewScreen';
import {useRegisteredScope} from '@/hooks/useRegisteredScope';

export default function PreviewRoute(): ReactNode {
  const {scopeId, assetId} = useLocalSearchParams<{
    scopeId?: string;
    assetId?: string;
  }>();
  const scope = useRegisteredScope(scopeId);
  // Each navigation creates a params object, even if its values are unchanged.
  const {params} = useRoute();

  return <PreviewScreen scope={scope} assetId={assetId} requestKey={params} />;
}
