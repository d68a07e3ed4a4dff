import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from '@/components/common/Icon';
import {ListRow, type ListRowProps} from '@/components/common/ListRow';
import {useServices} from '@/hooks/useServices';

const CHECK_SIZE = 20;

type OptionRowProps = Pick<
  ListRowProps,
  'label' | 'description' | 'value' | 'icon' | 'leading' | 'isDisabled'
> & {
  isSelected: boolean;
  onSelect: () => void;
};

/** One of several mutually exclusive rows. */
export function OptionRow({
  isSelected,
  onSelect,
  ...rowProps
}: OptionRowProps): ReactNode {
  const {haptics} = useServices();

  function selectOption(): void {
    haptics.playHaptic('selection');
    onSelect();
  }

  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={selectOption}
      trailing={
        <View style={{width: CHECK_SIZE}}>
          {isSelected && (
            <Icon
              icon={Check}
              size={CHECK_SIZE}
              color="accent"
              strokeWidth={2.5}
            />
          )}
        </View>
      }
    />
  );
}
