import {useRouter} from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {type ReactNode, useState} from 'react';

import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {PasscodeSetupSheet} from '@/components/lock/passcode/PasscodeSetupSheet';
import {BiometricsRow} from '@/components/lock/settings/BiometricsRow';
import {SINGLE_APP_GUIDES} from '@/components/lock/start/singleAppGuides';
import {useHasPasscode} from '@/hooks/lock/useHasPasscode';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';

export function KioskSettingsGroup(): ReactNode {
  const router = useRouter();
  const {deviceInfo} = useServices();
  const {toastStore} = useStores();
  const hasPasscode = useHasPasscode();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function finishPasscodeSetup(): void {
    setIsSheetOpen(false);
    toastStore.getState().showToast('Passcode saved');
  }

  return (
    <>
      <ListGroup title="Kiosk">
        <ListRow
          icon={KeyRound}
          label={hasPasscode ? 'Change passcode' : 'Set passcode'}
          onPress={() => setIsSheetOpen(true)}
        />
        <BiometricsRow />
        <ListRow
          icon={ShieldCheck}
          label={SINGLE_APP_GUIDES[deviceInfo.platform].title}
          onPress={() => router.navigate('/settings/single-app-help')}
        />
      </ListGroup>
      <PasscodeSetupSheet
        isOpen={isSheetOpen}
        onSaved={finishPasscodeSetup}
        onCancel={() => setIsSheetOpen(false)}
      />
    </>
  );
}
