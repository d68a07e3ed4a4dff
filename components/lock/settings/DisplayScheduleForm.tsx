import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type {ReactNode} from 'react';

import {ListGroup} from '@/components/common/ListGroup';
import {StepperRow} from '@/components/common/StepperRow';
import {SwitchRow} from '@/components/common/SwitchRow';
import {ScheduleTimeline} from '@/components/lock/settings/ScheduleTimeline';
import {PreviewLayout} from '@/components/settings/PreviewLayout';
import {
  type DisplaySchedule,
  stepScheduleMinute,
} from '@/domain/lock/displaySchedule';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useLocale} from '@/hooks/useLocale';
import {formatScheduleMinute} from '@/utils/lockLabels';

const ALL_DAY_SCHEDULE: DisplaySchedule = {startMinute: 0, endMinute: 0};

export function DisplayScheduleForm(): ReactNode {
  const locale = useLocale();
  const {settings, updateSettings} = useLockSettings();
  const {schedule, isScheduleEnabled} = settings;
  const effectiveSchedule = isScheduleEnabled ? schedule : ALL_DAY_SCHEDULE;

  function stepBoundary(key: keyof DisplaySchedule, direction: -1 | 1): void {
    const minute = stepScheduleMinute(schedule[key], direction);
    updateSettings({schedule: {...schedule, [key]: minute}});
  }

  return (
    <PreviewLayout preview={<ScheduleTimeline schedule={effectiveSchedule} />}>
      <ListGroup footnote="Outside these hours Exhibition is black and still locked. A touch wakes it until the idle time has passed. The hours can run past midnight.">
        <SwitchRow
          icon={Moon}
          label="Use opening hours"
          description={
            isScheduleEnabled
              ? 'The screen rests while you are closed'
              : 'Exhibition plays day and night'
          }
          isOn={isScheduleEnabled}
          onChange={isOn => updateSettings({isScheduleEnabled: isOn})}
        />
        {isScheduleEnabled && (
          <StepperRow
            icon={Sunrise}
            label="Start"
            valueLabel={formatScheduleMinute(schedule.startMinute, locale)}
            onStep={direction => stepBoundary('startMinute', direction)}
          />
        )}
        {isScheduleEnabled && (
          <StepperRow
            icon={Sunset}
            label="End"
            valueLabel={formatScheduleMinute(schedule.endMinute, locale)}
            onStep={direction => stepBoundary('endMinute', direction)}
          />
        )}
      </ListGroup>
    </PreviewLayout>
  );
}
