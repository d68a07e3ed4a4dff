import type {ReactNode} from 'react';

import {Screen} from '@/components/common/Screen';
import {ScreenHeader} from '@/components/common/ScreenHeader';

export default function GridRoute(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Grid" />
    </Screen>
  );
}
