import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {type ReactNode, useState} from 'react';

import {IconButton} from '@/components/common/IconButton';
import {ListGroup} from '@/components/common/ListGroup';
import {Sheet} from '@/components/common/Sheet';
import {StepperRow} from '@/components/common/StepperRow';
import {MAX_COLUMN_COUNT, MIN_COLUMN_COUNT} from '@/constants/limits';
import {useGridColumns} from '@/hooks/library/useGridColumns';
import {useLocale} from '@/hooks/useLocale';
import {formatNumber} from '@/utils/numberFormat';

/** Changes the column count without a pinch. */
export function ColumnCountButton({
  isDisabled,
}: {
  isDisabled: boolean;
}): ReactNode {
  const locale = useLocale();
  const {columnCount, isAdjustable, setColumnCount} = useGridColumns();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!isAdjustable) {
    return null;
  }

  return (
    <>
      <IconButton
        label="Thumbnail size"
        icon={LayoutGrid}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title="Thumbnail size"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListGroup footnote="You can also pinch the photos with two fingers.">
          <StepperRow
            label="Columns"
            icon={LayoutGrid}
            valueLabel={formatNumber(columnCount, locale)}
            isAtMinimum={columnCount === MIN_COLUMN_COUNT}
            isAtMaximum={columnCount === MAX_COLUMN_COUNT}
            onStep={direction => setColumnCount(columnCount + direction)}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
