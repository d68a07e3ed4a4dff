import type {ReactNode} from 'react';

import {Screen} from '@/components/common/Screen';
import {ScreenHeader} from '@/components/common/ScreenHeader';

export default function MapRoute(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Map" />
    </Screen>
  );
}
