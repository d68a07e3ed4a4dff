import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactNode, use, useState} from 'react';

import {Chip} from '@/components/common/Chip';
import {ListGroup} from '@/components/common/ListGroup';
import {OptionRow} from '@/components/common/OptionRow';
import {Sheet} from '@/components/common/Sheet';
import {FloatingControl} from '@/components/map/FloatingControl';
import {listLocatedYears} from '@/domain/map/yearFilter';
import {MapSourceContext} from '@/hooks/map/useMapSource';
import {useLocale} from '@/hooks/useLocale';
import {formatCount} from '@/utils/numberFormat';

type YearFilterProps = {
  /** Null means all years. */
  selectedYear: number | null;
  onSelect: (year: number | null) => void;
};

type YearOption = {year: number | null; locatedCount: number};
type YearOptionsProps = YearFilterProps & {listOptions: () => YearOption[]};

function formatYear(year: number | null): string {
  return year === null ? 'All years' : String(year);
}

/** A component of its own, so that years are counted only in an open sheet. */
function YearOptions({
  listOptions,
  selectedYear,
  onSelect,
}: YearOptionsProps): ReactNode {
  const locale = useLocale();

  return (
    <ListGroup>
      {listOptions().map(({year, locatedCount}) => (
        <OptionRow
          key={formatYear(year)}
          label={formatYear(year)}
          value={formatCount(locatedCount, 'item', locale)}
          isSelected={year === selectedYear}
          onSelect={() => onSelect(year)}
        />
      ))}
    </ListGroup>
  );
}

export function YearFilter({
  selectedYear,
  onSelect,
}: YearFilterProps): ReactNode {
  // The sheet's content renders in a portal, outside this context.
  const librarySource = use(MapSourceContext);
  const [isOpen, setIsOpen] = useState(false);

  function listOptions(): YearOption[] {
    return [
      {year: null, locatedCount: librarySource.locatedCount},
      ...listLocatedYears(librarySource),
    ];
  }

  function selectYear(year: number | null): void {
    setIsOpen(false);
    onSelect(year);
  }

  return (
    <>
      <FloatingControl>
        <Chip
          label={formatYear(selectedYear)}
          isSelected={false}
          trailingIcon={ChevronDown}
          onPress={() => setIsOpen(true)}
        />
      </FloatingControl>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Year">
        <YearOptions
          listOptions={listOptions}
          selectedYear={selectedYear}
          onSelect={selectYear}
        />
      </Sheet>
    </>
  );
}
