import {buildGridRows} from '@/domain/grid/gridRows';

const NEWER_SECTION = {dayKey: 2, startIndex: 0, endIndex: 4};
const OLDER_SECTION = {dayKey: 1, startIndex: 4, endIndex: 7};

describe('buildGridRows', () => {
  it('starts each day with its header and a new row', () => {
    const {rows} = buildGridRows([NEWER_SECTION, OLDER_SECTION], 3);

    expect(rows).toEqual([NEWER_SECTION, 0, 3, OLDER_SECTION, 4]);
  });

  it('lists the row index of each header', () => {
    const {headerRowIndices} = buildGridRows([NEWER_SECTION, OLDER_SECTION], 3);

    expect(headerRowIndices).toEqual([0, 3]);
  });
});
