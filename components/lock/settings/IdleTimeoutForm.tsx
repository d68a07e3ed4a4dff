import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactNode} from 'react';

import {ListGroup} from '@/components/common/ListGroup';
import {OptionRow} from '@/components/common/OptionRow';
import {StepperRow} from '@/components/common/StepperRow';
import {
  MAX_IDLE_SEC,
  MIN_IDLE_SEC,
  stepIdleSec,
} from '@/domain/lock/idleTimeout';
import {useLockSettings} from '@/hooks/lock/useLockSettings';

const PRESETS = [
  {label: '10 seconds', idleSec: 10},
  {label: '30 seconds', idleSec: 30},
  {label: '1 minute', idleSec: 60},
  {label: '2 minutes', idleSec: 120},
  {label: '5 minutes', idleSec: 300},
  {label: '10 minutes', idleSec: 600},
];

export function IdleTimeoutForm(): ReactNode {
  const {settings, updateSettings} = useLockSettings();
  const {idleSec} = settings;

  return (
    <>
      <ListGroup footnote="Exhibition plays its slideshow once nobody has touched the screen for this long.">
        <StepperRow
          icon={Hourglass}
          label="Idle time"
          valueLabel={`${idleSec} s`}
          isAtMinimum={idleSec === MIN_IDLE_SEC}
          isAtMaximum={idleSec === MAX_IDLE_SEC}
          onStep={direction =>
            updateSettings({idleSec: stepIdleSec(idleSec, direction)})
          }
        />
      </ListGroup>
      <ListGroup title="Presets">
        {PRESETS.map(preset => (
          <OptionRow
            key={preset.idleSec}
            label={preset.label}
            isSelected={preset.idleSec === idleSec}
            onSelect={() => updateSettings({idleSec: preset.idleSec})}
          />
        ))}
      </ListGroup>
    </>
  );
}
