import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';

import {ListGroup} from '@/components/common/ListGroup';
import {OptionRow} from '@/components/common/OptionRow';
import {StepperRow} from '@/components/common/StepperRow';
import {clampNumber} from '@/domain/geometry';
import {useLocale} from '@/hooks/useLocale';
import {formatCount} from '@/utils/numberFormat';
import {formatSeconds} from '@/utils/slideshowLabels';

const SECONDS_PER_MINUTE = 60;

function formatPreset(presetSec: number, locale: string): string {
  return presetSec < SECONDS_PER_MINUTE
    ? formatCount(presetSec, 'second', locale)
    : formatCount(presetSec / SECONDS_PER_MINUTE, 'minute', locale);
}

type DurationFormProps = {
  label: string;
  icon: LucideIcon;
  footnote: string;
  valueSec: number;
  minSec: number;
  maxSec: number;
  stepSec: number;
  presetsSec: readonly number[];
  onChange: (valueSec: number) => void;
};

/** A stepper for a setting in seconds, above its common values. */
export function DurationForm({
  label,
  icon,
  footnote,
  valueSec,
  minSec,
  maxSec,
  stepSec,
  presetsSec,
  onChange,
}: DurationFormProps): ReactNode {
  const locale = useLocale();

  return (
    <>
      <ListGroup footnote={footnote}>
        <StepperRow
          label={label}
          icon={icon}
          valueLabel={formatSeconds(valueSec, locale)}
          isAtMinimum={valueSec <= minSec}
          isAtMaximum={valueSec >= maxSec}
          onStep={direction =>
            onChange(
              clampNumber(valueSec + direction * stepSec, minSec, maxSec),
            )
          }
        />
      </ListGroup>
      <ListGroup title="Presets">
        {presetsSec.map(presetSec => (
          <OptionRow
            key={presetSec}
            label={formatPreset(presetSec, locale)}
            isSelected={presetSec === valueSec}
            onSelect={() => onChange(presetSec)}
          />
        ))}
      </ListGroup>
    </>
  );
}
