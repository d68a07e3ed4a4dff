import {noop} from 'es-toolkit/function';
import type {ReactNode} from 'react';

import {
  AppPressable,
  type AppPressableProps,
} from '@/components/common/AppPressable';

/** Without an `onLongPress`, releasing a peek would also fire `onPress`. */
export function PeekPressable(props: AppPressableProps): ReactNode {
  return <AppPressable onLongPress={noop} {...props} />;
}
