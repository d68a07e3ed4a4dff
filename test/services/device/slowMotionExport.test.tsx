import {
  emitPlayerEvent,
  getNativeProps,
  renderVideo,
} from '@/test/support/mediaLibrary/renderVideo';

function failSource() {
  return emitPlayerEvent('statusChange', {status: 'error'});
}

describe('load failure', () => {
  it('plays slow motion from its exported file', async () => {
    const onError = jest.fn();
    await renderVideo({onError});

    await failSource();

    expect(getNativeProps().player).toMatchObject({
      uri: 'file:///export.mov',
      playing: true,
    });
    expect(onError).not.toHaveBeenCalled();
  });

  it('reports an error if the exported file fails too', async () => {
    const onError = jest.fn();
    await renderVideo({onError});

    await failSource();
    await failSource();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports an error if the export fails', async () => {
    const onError = jest.fn();
    const {getFileUri} = await renderVideo({onError});
    getFileUri.mockRejectedValue(new Error('ERR_FAILED_TO_EXTRACT_URI'));

    await failSource();

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('the export of a slow-motion video', () => {
  it('is reused by the next player', async () => {
    const {getFileUri, remountVideo} = await renderVideo();
    await failSource();

    await remountVideo();
    await failSource();

    expect(getFileUri).toHaveBeenCalledTimes(1);
  });

  it('is repeated after the asset was modified', async () => {
    const {getFileUri, remountVideo} = await renderVideo({
      modificationTimeMs: 1_000,
    });
    await failSource();

    await remountVideo({modificationTimeMs: 2_000});
    await failSource();

    expect(getFileUri).toHaveBeenCalledTimes(2);
  });

  it('is repeated after it failed', async () => {
    const {getFileUri, remountVideo} = await renderVideo();
    getFileUri.mockRejectedValueOnce(new Error('ERR_FAILED_TO_EXTRACT_URI'));
    await failSource();

    await remountVideo();
    await failSource();

    expect(getNativeProps().player.uri).toBe('file:///export.mov');
  });

  it('is repeated after its file failed to play', async () => {
    const {getFileUri, remountVideo} = await renderVideo();
    await failSource();
    await failSource();

    await remountVideo();
    await failSource();

    expect(getFileUri).toHaveBeenCalledTimes(2);
  });
});
