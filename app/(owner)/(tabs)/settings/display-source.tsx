import type {ReactNode} from 'react';

import {FormScreen} from '@/components/common/FormScreen';
import {SourceOptions} from '@/components/lock/start/SourceOptions';

export default function DisplaySourceRoute(): ReactNode {
  return (
    <FormScreen title="On display">
      <SourceOptions />
    </FormScreen>
  );
}
