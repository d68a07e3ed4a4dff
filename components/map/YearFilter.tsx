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

function formatYear(year: number | null): string {
  return year === null ? 'All years' : String(year);
}

/** A component of its own, so that years are counted only in an open sheet. */
function YearOptions({selectedYear, onSelect}: YearFilterProps): ReactNode {
  const librarySource = use(MapSourceContext);
  const locale = useLocale();
  const options = [
    {year: null, locatedCount: librarySource.locatedCount},
    ...listLocatedYears(librarySource),
  ];

  return (
    <ListGroup>
      {options.map(({year, locatedCount}) => (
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

export function YearFilter(props: YearFilterProps): ReactNode {
  const {selectedYear, onSelect} = props;
  const [isOpen, setIsOpen] = useState(false);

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
        <YearOptions {...props} onSelect={selectYear} />
      </Sheet>
    </>
  );
}
