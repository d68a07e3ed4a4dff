import type {ReactNode} from 'react';

import {FormScreen} from '@/components/common/FormScreen';
import {SINGLE_APP_GUIDES} from '@/components/lock/start/singleAppGuides';
import {SingleAppHelp} from '@/components/lock/start/SingleAppHelp';
import {useServices} from '@/hooks/useServices';

export default function SingleAppHelpRoute(): ReactNode {
  const {deviceInfo} = useServices();

  return (
    <FormScreen title={SINGLE_APP_GUIDES[deviceInfo.platform].title}>
      <SingleAppHelp />
    </FormScreen>
  );
}
