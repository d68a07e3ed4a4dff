import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactNode} from 'react';

import {FormScreen} from '@/components/common/FormScreen';
import {DurationForm} from '@/components/settings/DurationForm';
import {MAX_IDLE_SEC, MIN_IDLE_SEC} from '@/domain/lock/idleTimeout';
import {useLockSettings} from '@/hooks/lock/useLockSettings';

export default function IdleTimeoutRoute(): ReactNode {
  const {settings, updateSettings} = useLockSettings();

  return (
    <FormScreen title="Idle time">
      <DurationForm
        label="Idle time"
        icon={Hourglass}
        footnote="Exhibition plays its slideshow once nobody has touched the screen for this long."
        valueSec={settings.idleSec}
        minSec={MIN_IDLE_SEC}
        maxSec={MAX_IDLE_SEC}
        stepSec={10}
        presetsSec={[10, 30, 60, 120, 300, 600]}
        onChange={idleSec => updateSettings({idleSec})}
      />
    </FormScreen>
  );
}
