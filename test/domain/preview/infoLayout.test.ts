import {getInfoLayout} from '@/domain/preview/infoLayout';

it('leaves room for a 3:2 photo above the sheet on a phone', () => {
  expect(
    getInfoLayout({width: 390, height: 844}, {top: 47, right: 0}, false, 1),
  ).toEqual({
    placement: 'bottom',
    panelFrame: {x: 0, y: 287, width: 390, height: 557},
    pagerFrame: {x: 0, y: 47, width: 390, height: 260},
    hasRoomForControls: false,
  });
});

it('puts the panel beside the photo and its controls on a tablet', () => {
  expect(
    getInfoLayout({width: 1180, height: 820}, {top: 24, right: 0}, true, 1),
  ).toEqual({
    placement: 'side',
    panelFrame: {x: 820, y: 24, width: 360, height: 796},
    pagerFrame: {x: 0, y: 0, width: 820, height: 820},
    hasRoomForControls: true,
  });
});

it('has no room for the controls beside the panel on a phone', () => {
  const layout = getInfoLayout(
    {width: 844, height: 390},
    {top: 0, right: 47},
    true,
    1,
  );

  expect(layout.hasRoomForControls).toBe(false);
});

it('shrinks the photo above the sheet at 200% text', () => {
  const layout = getInfoLayout(
    {width: 400, height: 800},
    {top: 0, right: 0},
    false,
    2,
  );

  expect(layout.pagerFrame.height).toBe(128);
});

it('has no room for the controls beside the panel at 200% text', () => {
  const layout = getInfoLayout(
    {width: 1180, height: 820},
    {top: 24, right: 0},
    true,
    2,
  );

  expect(layout.hasRoomForControls).toBe(false);
});
