import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactNode, useState} from 'react';

import {IconButton} from '@/components/common/IconButton';
import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {useLocale} from '@/hooks/useLocale';
import {formatNumber} from '@/utils/numberFormat';

type PagedListGroupProps<Row> = {
  title: string;
  footnote?: string;
  rows: readonly Row[];
  /** Returns an element with a `key`. */
  renderRow: (row: Row) => ReactNode;
};

const PAGE_ROW_COUNT = 10;

/** Mounts one page of up to 50,000 rows, and nothing if there are none. */
export function PagedListGroup<Row>({
  title,
  footnote,
  rows,
  renderRow,
}: PagedListGroupProps<Row>): ReactNode {
  const locale = useLocale();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);

  if (rows.length === 0) {
    return null;
  }

  const lastPageIndex = Math.ceil(rows.length / PAGE_ROW_COUNT) - 1;
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const startIndex = pageIndex * PAGE_ROW_COUNT;
  const endIndex = Math.min(startIndex + PAGE_ROW_COUNT, rows.length);

  return (
    <ListGroup title={title} footnote={footnote}>
      {lastPageIndex > 0 && (
        <ListRow
          label={`${formatNumber(startIndex + 1, locale)}–${formatNumber(endIndex, locale)} of ${formatNumber(rows.length, locale)}`}
          trailing={
            <>
              <IconButton
                label={`${title}, previous page`}
                icon={ChevronLeft}
                isDisabled={pageIndex === 0}
                onPress={() => setRequestedPageIndex(pageIndex - 1)}
              />
              <IconButton
                label={`${title}, next page`}
                icon={ChevronRight}
                isDisabled={pageIndex === lastPageIndex}
                onPress={() => setRequestedPageIndex(pageIndex + 1)}
              />
            </>
          }
        />
      )}
      {rows.slice(startIndex, endIndex).map(renderRow)}
    </ListGroup>
  );
}
