import {useLocalSearchParams} from 'expo-router';
import type {ReactNode} from 'react';

import {EditorScreen} from '@/components/editor/EditorScreen';
import {useRegisteredScope} from '@/hooks/useRegisteredScope';

export default function EditorRoute(): ReactNode {
  const {scopeId, assetId} = useLocalSearchParams<{
    scopeId?: string;
    assetId?: string;
  }>();
  const scope = useRegisteredScope(scopeId);

  return <EditorScreen assetId={assetId} scope={scope} />;
}
