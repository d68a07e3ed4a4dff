import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {renderCalendar} from '@/test/support/calendar';
import {advanceTime, pressButton} from '@/test/support/renderApp';

function getHeading(name) {
  return screen.getByRole('heading', {name});
}

async function selectLevel(name) {
  await fireEvent.press(screen.getByRole('radio', {name}));
}

describe('navigation', () => {
  it('opens on this month although an asset is dated 2076', async () => {
    await renderCalendar(['2076-03-01', '2026-06-28']);

    expect(getHeading('June 2026')).toBeOnTheScreen();
  });

  it('reaches 2076 with one press of Next month', async () => {
    await renderCalendar(['2076-03-01', '2026-06-28']);

    await pressButton('Next month');

    expect(getHeading('March 2076')).toBeOnTheScreen();
  });

  it('skips empty years at the Month level', async () => {
    await renderCalendar(['2026-06-28', '2019-08-15']);
    await selectLevel('Month');

    await pressButton('Previous year');

    expect(getHeading('2019')).toBeOnTheScreen();
  });

  it('drills down from a year to a month to its days', async () => {
    await renderCalendar(['2026-06-28', '2019-08-15', '2019-02-03']);
    await selectLevel('Year');

    await pressButton('2019, 2 items');
    await pressButton('February 2019, 1 item');

    expect(
      screen.getByRole('button', {name: 'February 3, 2019, 1 item'}),
    ).toBeOnTheScreen();
  });

  it('returns to this month when its tab is pressed again', async () => {
    await renderCalendar(['2026-06-28', '2019-08-15']);
    await pressButton('Previous month');

    await fireEvent.press(screen.getByRole('tab', {name: 'Calendar'}));
    await advanceTime(100);

    expect(getHeading('June 2026')).toBeOnTheScreen();
  });

  it('keeps the level after a relaunch', async () => {
    const {device} = await renderCalendar(['2026-06-28']);
    await selectLevel('Year');
    await screen.unmount();

    await renderCalendar([], {device});

    expect(getHeading('All years')).toBeOnTheScreen();
  });

  it('opens Latest under the stored media filter', async () => {
    const viewPrefs = {state: {mediaFilter: 'videos'}, version: 1};
    await renderCalendar(['2026-06-28'], {
      storedItems: {'vitrine.viewPrefs': JSON.stringify(viewPrefs)},
    });

    await pressButton('Latest');

    expect(await screen.findByRole('button', {name: 'Videos'})).toBeSelected();
  });

  it('moves the highlight to the next month at midnight', async () => {
    await renderCalendar(['2026-06-30'], {now: '2026-06-30T23:59:30'});

    await advanceTime(60_000);

    expect(screen.getByTestId('today-cell')).toContainElement(
      screen.getByLabelText('July 1, 2026, No items'),
    );
  });

  it('follows midnight again after the chevrons return to this month', async () => {
    await renderCalendar(['2026-06-30', '2026-05-01'], {
      now: '2026-06-30T23:59:30',
    });
    await pressButton('Previous month');
    await pressButton('Next month');

    await advanceTime(60_000);

    expect(getHeading('July 2026')).toBeOnTheScreen();
  });
});

describe('month title', () => {
  const defaultWindow = Dimensions.get('window');

  afterEach(() => act(() => Dimensions.set({window: defaultWindow})));

  it.each([
    [390, 1.2, 'June 2026'],
    [390, 1.3, 'Jun 2026'],
    [820, 1.5, 'Jun 2026'],
  ])(
    'at width=%d and fontScale=%d is %p',
    async (width, fontScale, expectedTitle) => {
      Dimensions.set({window: {...defaultWindow, width}});

      await renderCalendar(['2026-06-28'], {fontScale});

      expect(getHeading(expectedTitle)).toBeOnTheScreen();
    },
  );
});

describe('states', () => {
  const LOADING = {stalledCalls: ['listAssetPage']};

  it('makes only the days with assets buttons', async () => {
    await renderCalendar(['2026-06-26']);

    expect(
      screen.getAllByRole('button', {name: /^June \d+, 2026/}),
    ).toHaveLength(1);
  });

  it('leads from an empty month to the newest one with assets', async () => {
    await renderCalendar(['2023-11-23']);

    await pressButton('Go to November 2023');

    expect(getHeading('November 2023')).toBeOnTheScreen();
  });

  it('shows a cover without its count while loading', async () => {
    await renderCalendar(['2026-06-26'], LOADING);

    expect(
      screen.getByRole('button', {name: 'June 26, 2026, Loading'}),
    ).toHaveTextContent('26');
  });

  it('labels no day as empty while loading', async () => {
    await renderCalendar([], LOADING);

    expect(screen.queryAllByLabelText(/No items/)).toEqual([]);
  });

  it('shows no empty state while loading', async () => {
    await renderCalendar([], LOADING);

    expect(screen.queryAllByText(/^No |^Nothing/)).toEqual([]);
  });

  it('explains an empty library', async () => {
    await renderCalendar([]);

    expect(getHeading('No photos yet')).toBeOnTheScreen();
  });

  it('leads from an empty library to Read In', async () => {
    await renderCalendar([]);

    await pressButton('Import files');

    expect(
      await screen.findByRole('heading', {name: 'Read In'}),
    ).toBeOnTheScreen();
  });

  it('loads on Retry after a failed listing', async () => {
    const {device} = await renderCalendar(['2026-06-26'], {
      failingCalls: ['listAssetPage'],
    });
    await act(() => device.state.setState({failingCalls: []}));

    await pressButton('Retry');

    expect(
      await screen.findByLabelText('June 26, 2026, 1 item'),
    ).toBeOnTheScreen();
  });

  it('offers Choose photos for an empty limited selection', async () => {
    await renderCalendar([], {permissionStatus: 'limited'});

    expect(
      screen.getByRole('button', {name: 'Choose photos'}),
    ).toBeOnTheScreen();
  });

  it('offers Manage selection under limited access', async () => {
    await renderCalendar(['2026-06-26'], {permissionStatus: 'limited'});

    expect(
      screen.getByRole('button', {name: 'Manage selection'}),
    ).toBeOnTheScreen();
  });
});
