import type {ReactNode} from 'react';

import {FormScreen} from '@/components/common/FormScreen';
import {IdleTimeoutForm} from '@/components/lock/settings/IdleTimeoutForm';

export default function IdleTimeoutRoute(): ReactNode {
  return (
    <FormScreen title="Idle time">
      <IdleTimeoutForm />
    </FormScreen>
  );
}
