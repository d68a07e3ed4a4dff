import {ExpoRoot} from 'expo-router';
import type {ReactNode} from 'react';

import {AppProviders} from '@/components/root/AppProviders';
import type {Services} from '@/services/services';

const routeContext = require.context('../../app');

export function App({services}: {services: Services}): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
