import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {PixelRatio, Platform, View} from 'react-native';

import {createMapboxView} from '@/services/device/map/createMapboxView';

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
}));

const COORDINATE = {latitude: 48, longitude: 11};
const MAP_STATE = {properties: {center: [11, 48], zoom: 7}};
const logger = {logError: jest.fn()};

async function renderMapbox(props = {}) {
  const MapView = createMapboxView('pk.token', logger);
  await render(
    <View>
      <MapView
        initialCamera={{center: COORDINATE, zoom: 4}}
        colorScheme="light"
        markers={[]}
        isInteractive
        attributionPosition={{left: 8, bottom: 8}}
        onLoad={jest.fn()}
        {...props}
      />
    </View>,
  );
}

function findElement(type) {
  return screen.root.queryAll(element => element.type === type)[0];
}

beforeEach(() => {
  setAccessToken.mockReset().mockResolvedValue('pk.token');
  setTelemetryEnabled.mockReset();
});

afterEach(() => jest.restoreAllMocks());

describe('Mapbox adapter', () => {
  it.each([undefined, '', ' '])('provides no map for the token %p', token => {
    expect(createMapboxView(token, logger)).toBeNull();
  });

  it('constructs no native map until the token is set', async () => {
    setAccessToken.mockReturnValue(new Promise(jest.fn()));

    await renderMapbox();

    expect(findElement('MapView')).toBeUndefined();
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
  });

  it('turns telemetry off', async () => {
    await renderMapbox();

    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('uses the dark style in the dark theme', async () => {
    await renderMapbox({colorScheme: 'dark'});

    expect(findElement('MapView')).toHaveProp(
      'styleURL',
      'mapbox://styles/mapbox/dark-v11',
    );
  });

  it('positions the logo in points at a fractional Android pixel ratio', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PixelRatio, 'get').mockReturnValue(2.625);

    await renderMapbox({attributionPosition: {left: 8, bottom: 100}});

    expect(findElement('MapView')).toHaveProp('logoPosition', {
      left: 8,
      bottom: 100,
    });
  });

  it('passes a marker its longitude first', async () => {
    await renderMapbox({
      markers: [{key: 'a', coordinate: COORDINATE, content: <View />}],
    });

    expect(findElement('MarkerView')).toHaveProp('coordinate', [11, 48]);
  });

  it('reports the camera of an idle event', async () => {
    const onIdle = jest.fn();
    await renderMapbox({onIdle});
    await fireEvent(findElement('MapView'), 'didFinishLoadingMap');

    await fireEvent(findElement('MapView'), 'mapIdle', MAP_STATE);

    expect(onIdle).toHaveBeenCalledWith({center: COORDINATE, zoom: 7});
  });

  it('ignores a camera event before the map has loaded', async () => {
    const onCameraChange = jest.fn();
    await renderMapbox({onCameraChange});

    await fireEvent(findElement('MapView'), 'cameraChanged', MAP_STATE);

    expect(onCameraChange).not.toHaveBeenCalled();
  });
});
