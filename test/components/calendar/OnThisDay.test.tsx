import {screen} from '@testing-library/react-native';

import {renderCalendar} from '@/test/support/calendar';
import {
  advanceTime,
  pressButton,
  pressSystemBack,
} from '@/test/support/renderApp';
import {getCurrentAssetId, playFor} from '@/test/support/slideshow';

describe('On this day', () => {
  it('shows the next date after midnight', async () => {
    await renderCalendar(['2025-06-28', '2022-06-29', '2020-06-29'], {
      now: '2026-06-28T23:59:30',
    });

    await advanceTime(60_000);

    expect(
      screen.getByText('June 29 · 2 items from 2 years'),
    ).toBeOnTheScreen();
  });

  it('says when it falls back to this week', async () => {
    await renderCalendar(['2025-06-26']);

    expect(
      screen.getByText('This week · 1 item from 1 year'),
    ).toBeOnTheScreen();
  });

  it('explains that no earlier year has assets', async () => {
    await renderCalendar(['2026-06-28']);

    expect(screen.getByText('No memories yet')).toBeOnTheScreen();
  });

  it('opens the day of a card', async () => {
    await renderCalendar(['2025-06-28', '2022-06-28']);

    await pressButton('2022, 4 years ago, 1 item');

    expect(await screen.findByTestId(/^thumbnail-/)).toHaveAccessibleName(
      /^Photo, June 28, 2022/,
    );
  });

  it('plays only its own assets', async () => {
    await renderCalendar(['2025-06-28', '2024-01-01', '2022-06-28']);

    await pressButton('Play slideshow');
    await playFor(5_000);

    expect(getCurrentAssetId()).toBe('a2');
  });

  it('expands without a gesture', async () => {
    await renderCalendar(['2025-06-28']);

    await pressButton('Expand sheet');

    expect(
      await screen.findByRole('button', {name: /^Photo, June 28, 2025/}),
    ).toBeOnTheScreen();
  });

  it('blocks the second tap of a double tap on its handle', async () => {
    await renderCalendar(['2025-06-28']);

    await pressButton('Expand sheet');
    await advanceTime(0);

    expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  });

  it('hides the grid from screen readers while it is expanded', async () => {
    await renderCalendar(['2026-06-26', '2025-06-28']);

    await pressButton('Expand sheet');
    await screen.findByRole('button', {name: 'Collapse sheet'});

    expect(screen.queryByLabelText('June 26, 2026, 1 item')).toBeNull();
  });

  it('has its cards in the expanded sheet at 200% text', async () => {
    await renderCalendar(['2025-06-28'], {fontScale: 2});

    await pressButton('Expand sheet');

    expect(
      await screen.findByRole('button', {name: '2025, 1 year ago, 1 item'}),
    ).toBeOnTheScreen();
  });

  it('collapses on system back', async () => {
    const {device} = await renderCalendar(['2025-06-28']);
    await pressButton('Expand sheet');
    await screen.findByRole('button', {name: 'Collapse sheet'});

    await pressSystemBack(device);

    expect(
      await screen.findByRole('button', {name: 'Expand sheet'}),
    ).toBeOnTheScreen();
  });
});
