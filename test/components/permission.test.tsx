import {act, screen} from 'expo-router/testing-library';

import {pressButton, renderApp} from '@/test/support/renderApp';

describe('permission gate', () => {
  it('explains the app before it asks for access', async () => {
    const {device} = await renderApp({permissionStatus: 'undetermined'});

    expect(
      screen.getByText('Your photos, by day and by place.'),
    ).toBeOnTheScreen();
    expect(device.showPrompt).not.toHaveBeenCalled();
  });

  it('opens the tabs once access is granted', async () => {
    await renderApp({permissionStatus: 'undetermined'});

    await pressButton('Allow access to photos');

    expect(await screen.findByRole('tab', {name: 'Calendar'})).toBeSelected();
  });

  it('offers Open Settings after a denial', async () => {
    const {device} = await renderApp({permissionStatus: 'undetermined'});
    device.showPrompt.mockResolvedValue("Don't Allow");

    await pressButton('Allow access to photos');

    expect(
      await screen.findByRole('button', {name: 'Open Settings'}),
    ).toBeOnTheScreen();
  });

  it('reports a failed permission request', async () => {
    await renderApp({
      permissionStatus: 'undetermined',
      failingCalls: ['requestAccess'],
    });

    await pressButton('Allow access to photos');

    expect(
      await screen.findByText("Couldn't ask for photo access"),
    ).toBeOnTheScreen();
  });

  it('opens the system picker from the large-text banner', async () => {
    const {device} = await renderApp({
      url: '/library',
      permissionStatus: 'limited',
      fontScale: 2,
    });

    await pressButton('Manage selection');

    expect(device.showPrompt.mock.lastCall[0].title).toBe('Select Photos');
  });

  it('detects access that was revoked while the app was in the background', async () => {
    const {device} = await renderApp();

    await act(() =>
      device.state.setState({isForeground: false, permissionStatus: 'denied'}),
    );
    await act(() => device.state.setState({isForeground: true}));

    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  });
});
