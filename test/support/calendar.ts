import {fireEvent, screen} from '@testing-library/react-native';

import {createRawAsset} from '@/test/support/createAsset';
import {renderApp} from '@/test/support/renderApp';

/** Opens the Calendar on June 28, 2026, with an asset at noon of each date. */
export async function renderCalendar(dates, options = {}) {
  const result = await renderApp({
    assets: dates.map((date, index) =>
      createRawAsset({id: `a${index}`, date: `${date}T12:00:00`}),
    ),
    ...options,
  });
  await fireEvent(await screen.findByTestId('calendar-body'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 600}},
  });
  return result;
}
