import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';

import {Notice} from '@/components/common/Notice';
import {NumberedList} from '@/components/common/NumberedList';
import {SINGLE_APP_GUIDES} from '@/components/lock/start/singleAppGuides';
import {useServices} from '@/hooks/useServices';

export function SingleAppHelp(): ReactNode {
  const {deviceInfo} = useServices();
  const guide = SINGLE_APP_GUIDES[deviceInfo.platform];

  return (
    <>
      <Notice
        icon={ShieldCheck}
        title="Keep visitors inside Vitrine"
        message={`No app can block the Home gesture or the app switcher. ${guide.title} can.`}
      />
      <NumberedList steps={guide.steps} footnote={guide.exitInstruction} />
    </>
  );
}
