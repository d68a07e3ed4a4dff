import Hourglass from 'lucide-react-native/icons/hourglass';
import Pointer from 'lucide-react-native/icons/pointer';
import Power from 'lucide-react-native/icons/power';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';

import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {BIOMETRIC_APPEARANCE} from '@/components/lock/passcode/biometricAppearance';
import {SINGLE_APP_GUIDES} from '@/components/lock/start/singleAppGuides';
import {SourceSummary} from '@/components/lock/start/SourceSummary';
import type {LockMode} from '@/domain/lock/lockSession';
import {useLockScope} from '@/hooks/lock/useLockScope';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useUnlockBiometricMethod} from '@/hooks/lock/useUnlockBiometricMethod';
import {useServices} from '@/hooks/useServices';
import {formatSchedule} from '@/utils/lockLabels';
import {formatSeconds} from '@/utils/slideshowLabels';

type StartLockDetailsProps = {
  mode: LockMode;
  selectedIds?: ReadonlySet<string>;
  onChangeSource: () => void;
  onOpenHelp: () => void;
};

export function StartLockDetails({
  mode,
  selectedIds,
  onChangeSource,
  onOpenHelp,
}: StartLockDetailsProps): ReactNode {
  const {platform, locale} = useServices().deviceInfo;
  const {settings} = useLockSettings();
  const scope = useLockScope(mode, selectedIds);
  const biometricMethod = useUnlockBiometricMethod();

  return (
    <>
      <ListGroup>
        <SourceSummary
          overline="On display"
          scope={scope}
          onChange={onChangeSource}
        />
      </ListGroup>
      <ListGroup>
        {mode === 'exhibition' && (
          <ListRow
            icon={Hourglass}
            label={`Plays after ${formatSeconds(settings.idleSec, locale)} without a touch`}
            description={
              settings.isScheduleEnabled
                ? `Opening hours: ${formatSchedule(settings.schedule, locale)}`
                : 'A touch pauses it for browsing'
            }
          />
        )}
        <ListRow
          icon={Pointer}
          label="To unlock, hold a corner for 3 s"
          description={
            biometricMethod
              ? `Then use ${BIOMETRIC_APPEARANCE[biometricMethod].name} or your passcode`
              : 'Then enter your passcode'
          }
        />
        <ListRow
          icon={Power}
          label="Restarting Vitrine ends the lock"
          description="The Home gesture still works"
        />
        <ListRow
          icon={ShieldCheck}
          label={SINGLE_APP_GUIDES[platform].linkLabel}
          description="Keeps visitors inside Vitrine"
          onPress={onOpenHelp}
        />
      </ListGroup>
    </>
  );
}
