import {getWindowLayout} from '@/domain/windowLayout';

it.each([
  [339, false, true],
  [340, false, false],
  [499, true, true],
  [500, true, false],
])(
  'derives from width=%p and isTablet=%p that isNarrow=%p',
  (width, isTablet, isNarrow) => {
    expect(getWindowLayout({width, height: 800}, isTablet).isNarrow).toBe(
      isNarrow,
    );
  },
);
