import {useLocalSearchParams} from 'expo-router';
import type {ReactNode} from 'react';

import {DoubleTapGuard} from '@/components/common/DoubleTapGuard';
import {GridScreen} from '@/components/library/GridScreen';
import {useRegisteredScope} from '@/hooks/useRegisteredScope';

export default function GridRoute(): ReactNode {
  const {scopeId} = useLocalSearchParams<{scopeId?: string}>();
  const scope = useRegisteredScope(scopeId);

  return (
    <>
      <GridScreen key={scopeId} baseScope={scope} />
      <DoubleTapGuard />
    </>
  );
}
