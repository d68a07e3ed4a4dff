import type {ReactNode} from 'react';

import {Screen} from '@/components/common/Screen';
import {ScreenHeader} from '@/components/common/ScreenHeader';

export default function LibraryRoute(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Library" />
    </Screen>
  );
}
