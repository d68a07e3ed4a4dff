import type {ReactNode} from 'react';

import {ListGroup} from '@/components/common/ListGroup';
import {OptionRow} from '@/components/common/OptionRow';

type SettingOptionsProps<Value extends string> = {
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  selectedValue: Value;
  footnote: string;
  onChange: (value: Value) => void;
};

export function SettingOptions<Value extends string>({
  values,
  valueLabels,
  selectedValue,
  footnote,
  onChange,
}: SettingOptionsProps<Value>): ReactNode {
  return (
    <ListGroup footnote={footnote}>
      {values.map(value => (
        <OptionRow
          key={value}
          label={valueLabels[value]}
          isSelected={value === selectedValue}
          onSelect={() => onChange(value)}
        />
      ))}
    </ListGroup>
  );
}
