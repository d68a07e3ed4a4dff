import type {ReactNode} from 'react';

import {FormScreen} from '@/components/common/FormScreen';
import {DisplayScheduleForm} from '@/components/lock/settings/DisplayScheduleForm';

export default function DisplayScheduleRoute(): ReactNode {
  return (
    <FormScreen title="Opening hours">
      <DisplayScheduleForm />
    </FormScreen>
  );
}
