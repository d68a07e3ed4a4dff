import {act, fireEvent, screen} from 'expo-router/testing-library';

import {
  createRecords,
  renderPreview,
  runAccessibilityAction,
  runPageAction,
} from '@/test/support/preview';
import {advanceTime, pressButton} from '@/test/support/renderApp';

const VIDEO_FIELDS = {mediaType: 'video', durationMs: 20_000};
const assets = createRecords('ABCD', {
  A: VIDEO_FIELDS,
  B: VIDEO_FIELDS,
  C: {subtypes: ['livePhoto'], videoUri: 'file:///C.mov'},
});

function getPlayerUris() {
  return screen
    .queryAllByTestId('video', {includeHiddenElements: true})
    .map(video => video.props.uri);
}

describe('a video', () => {
  it('autoplays muted', async () => {
    await renderPreview('A', {assets});

    expect(screen.getByTestId('video').props).toMatchObject({
      isPlaying: true,
      isMuted: true,
    });
  });

  it('offers no Edit', async () => {
    await renderPreview('A', {assets});

    expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
  });

  it('pauses', async () => {
    await renderPreview('A', {assets});

    await pressButton('Pause');

    expect(screen.getByTestId('video')).toHaveProp('isPlaying', false);
  });

  it('offers Play after the system interrupts it', async () => {
    await renderPreview('A', {assets});

    await fireEvent(screen.getByTestId('video'), 'interruption');

    expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
  });

  it('keeps the sound on for the next video', async () => {
    await renderPreview('A', {assets});
    await pressButton('Unmute');

    await runPageAction('Next');

    expect(screen.getByTestId('video')).toHaveProp('isMuted', false);
  });

  it('seeks without a gesture', async () => {
    await renderPreview('A', {assets});
    const seekBar = screen.getByRole('adjustable', {name: 'Video position'});

    await runAccessibilityAction(seekBar, 'increment');

    expect(seekBar).toHaveAccessibilityValue({text: '0:02 of 0:20'});
  });

  it('plays from the start after it has ended', async () => {
    await renderPreview('A', {assets});
    await act(screen.getByTestId('video').props.onEnd);

    await pressButton('Play');

    expect(screen.getByText('0:00')).toBeOnTheScreen();
    expect(screen.getByTestId('video')).toHaveProp('isPlaying', true);
  });

  it('plays from the start after a seek to its end', async () => {
    await renderPreview('A', {assets});
    await pressButton('Pause');
    await fireEvent(screen.getByTestId('video'), 'progress', 19_000);
    const seekBar = screen.getByRole('adjustable', {name: 'Video position'});
    await runAccessibilityAction(seekBar, 'increment');

    await pressButton('Play');

    expect(seekBar).toHaveAccessibilityValue({text: '0:00 of 0:20'});
  });

  it('shows no status while a load is short', async () => {
    await renderPreview('A', {assets});

    expect(screen.queryByText('Preparing video…')).toBeNull();
  });

  it('shows a status while a load is slow', async () => {
    await renderPreview('A', {assets});

    await advanceTime(700);

    expect(screen.getByText('Preparing video…')).toBeOnTheScreen();
  });

  it('removes the status of a slow load once it is ready', async () => {
    await renderPreview('A', {assets});
    await advanceTime(700);

    await fireEvent(screen.getByTestId('video'), 'ready');

    expect(screen.queryByText('Preparing video…')).toBeNull();
  });

  it('has the only player, also next to another video', async () => {
    await renderPreview('A', {assets});

    await runPageAction('Next');

    expect(getPlayerUris()).toEqual(['ph://B']);
  });

  it('releases its player while the slideshow has one', async () => {
    await renderPreview('B', {assets});

    await pressButton('Slideshow');

    expect(getPlayerUris()).toEqual(['ph://B']);
  });

  it('stays paused after the app was in the background', async () => {
    const {device} = await renderPreview('A', {assets});

    await act(() => device.state.setState({isForeground: false}));
    await act(() => device.state.setState({isForeground: true}));

    expect(screen.getByTestId('video')).toHaveProp('isPlaying', false);
  });

  it('gets a new player on Retry after a failure', async () => {
    await renderPreview('A', {assets});
    await fireEvent(screen.getByTestId('video'), 'error');
    await screen.findByText("Couldn't play video");

    await pressButton('Retry');

    expect(getPlayerUris()).toEqual(['ph://A']);
  });
});

describe('a Live Photo', () => {
  it('is a still until it is played', async () => {
    await renderPreview('C', {assets});

    expect(getPlayerUris()).toEqual([]);
  });

  it('plays its paired movie without a gesture', async () => {
    await renderPreview('C', {assets});

    await runPageAction('Play Live Photo');

    expect(getPlayerUris()).toEqual(['file:///C.mov']);
  });

  it('returns to the still at the end', async () => {
    await renderPreview('C', {assets});
    await pressButton('Live');

    await fireEvent(await screen.findByTestId('video'), 'end');

    expect(getPlayerUris()).toEqual([]);
  });

  it('does not play again after the Editor covered it', async () => {
    await renderPreview('C', {assets});
    await runPageAction('Play Live Photo');
    await pressButton('Edit');

    await pressButton('Cancel');

    expect(getPlayerUris()).toEqual([]);
  });

  it('does not play a movie that loads after the user paged away', async () => {
    const {device} = await renderPreview('C', {
      assets,
      stalledCalls: ['getLivePhotoVideoUri'],
    });
    await pressButton('Live');
    await runPageAction('Next');

    await act(async () => device.state.setState({stalledCalls: []}));
    await runPageAction('Previous');

    expect(getPlayerUris()).toEqual([]);
  });

  it('reports a movie that cannot be read', async () => {
    await renderPreview('C', {assets, failingCalls: ['getLivePhotoVideoUri']});

    await pressButton('Live');

    expect(
      await screen.findByText("Couldn't play Live Photo"),
    ).toBeOnTheScreen();
  });
});
