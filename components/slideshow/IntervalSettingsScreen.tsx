import Timer from 'lucide-react-native/icons/timer';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {FormScreen} from '@/components/common/FormScreen';
import {ListGroup} from '@/components/common/ListGroup';
import {OptionRow} from '@/components/common/OptionRow';
import {StepperRow} from '@/components/common/StepperRow';
import {
  MAX_INTERVAL_SEC,
  MIN_INTERVAL_SEC,
} from '@/domain/slideshow/slideshowSettings';
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {formatCount} from '@/utils/numberFormat';
import {formatInterval} from '@/utils/slideshowLabels';

const PRESET_INTERVALS_SEC = [2, 5, 10, 20, 30, 60];

export function IntervalSettingsScreen(): ReactNode {
  const locale = useLocale();
  const {values, updateValues} = useStore(useStores().slideshowSettingsStore);
  const {intervalSec} = values;

  return (
    <FormScreen title="Interval">
      <ListGroup footnote="How long each photo stays on screen. Videos always play to their end.">
        <StepperRow
          label="Interval"
          icon={Timer}
          valueLabel={formatInterval(intervalSec, locale)}
          isAtMinimum={intervalSec <= MIN_INTERVAL_SEC}
          isAtMaximum={intervalSec >= MAX_INTERVAL_SEC}
          onStep={step => updateValues({intervalSec: intervalSec + step})}
        />
      </ListGroup>
      <ListGroup title="Presets">
        {PRESET_INTERVALS_SEC.map(presetSec => (
          <OptionRow
            key={presetSec}
            label={formatCount(presetSec, 'second', locale)}
            isSelected={presetSec === intervalSec}
            onSelect={() => updateValues({intervalSec: presetSec})}
          />
        ))}
      </ListGroup>
    </FormScreen>
  );
}
