import {getLibraryTabScope} from '@/domain/grid/libraryTabScope';

describe('getLibraryTabScope', () => {
  it.each([20_630, 0, -3_650])('reads dayKey=%d', dayKey => {
    expect(getLibraryTabScope(String(dayKey))).toEqual({
      kind: 'day',
      dayKey,
      mediaFilter: 'all',
    });
  });

  it.each([undefined, '', 'today', '1.5', '99999999999'])(
    'gives the whole library for dayKey=%p',
    parameter => {
      expect(getLibraryTabScope(parameter).kind).toBe('library');
    },
  );
});
