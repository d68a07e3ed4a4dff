import type {ReactNode} from 'react';

import {Screen} from '@/components/common/Screen';
import {ScreenHeader} from '@/components/common/ScreenHeader';

export default function EditorRoute(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Editor" />
    </Screen>
  );
}
