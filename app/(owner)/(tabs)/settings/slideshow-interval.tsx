import Timer from 'lucide-react-native/icons/timer';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {FormScreen} from '@/components/common/FormScreen';
import {DurationForm} from '@/components/settings/DurationForm';
import {
  MAX_INTERVAL_SEC,
  MIN_INTERVAL_SEC,
} from '@/domain/slideshow/slideshowSettings';
import {useStores} from '@/hooks/useStores';

export default function SlideshowIntervalRoute(): ReactNode {
  const {values, updateValues} = useStore(useStores().slideshowSettingsStore);

  return (
    <FormScreen title="Interval">
      <DurationForm
        label="Interval"
        icon={Timer}
        footnote="How long each photo stays on screen. Videos always play to their end."
        valueSec={values.intervalSec}
        minSec={MIN_INTERVAL_SEC}
        maxSec={MAX_INTERVAL_SEC}
        stepSec={1}
        presetsSec={[2, 5, 10, 20, 30, 60]}
        onChange={intervalSec => updateValues({intervalSec})}
      />
    </FormScreen>
  );
}
