import { MapView, PointAnnotation, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, NativeModules } from 'react-native';
import type { MapSource, MapViewProps } from '../../map';
import { createMapView } from './createMapView';

// The test renderer has no native views, and the library needs a view tag for each command.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

const POSITION = { lat: 43.57, lng: 104.42 };
const FEATURE = {
  type: 'Feature' as const,
  geometry: { type: 'Point' as const, coordinates: [104.42, 43.57] },
  properties: { pinId: 'pin' },
};
const PIN_SOURCE: MapSource = {
  id: 'pins',
  data: { type: 'FeatureCollection', features: [FEATURE] },
  layers: [{ id: 'clusters', type: 'circle', paint: { 'circle-stroke-width': 2 } }],
  cluster: { radiusPx: 40, maxZoom: 15 },
  isPressable: true,
};
const props = {
  accessibilityLabel: '지도',
  colorScheme: 'light',
  backgroundColor: '#e2eae2',
  sources: [PIN_SOURCE],
  images: {},
  cameraTarget: { center: POSITION, zoom: 12, durationMs: 0 },
  attributionOffsetPx: { left: 8, bottom: 8 },
  onCameraGesture: jest.fn(),
  onCameraIdle: jest.fn(),
  onPress: jest.fn(),
  onFeaturePress: jest.fn(),
} satisfies MapViewProps;

async function renderMap(accessToken: string | null = null, overrides: Partial<MapViewProps> = {}) {
  const MapComponent = createMapView(accessToken);
  render(<MapComponent {...props} {...overrides} />);
  const layout = { width: 360, height: 400 };
  await act(async () => fireEvent(screen.root, 'layout', { nativeEvent: { layout } }));
  return (changes: Partial<MapViewProps>) =>
    screen.rerender(<MapComponent {...props} {...changes} />);
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

test('without a token, draws the sources on a plain background with telemetry off', async () => {
  await renderMap();
  const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
  expect(setAccessToken).toHaveBeenCalledWith(expect.stringMatching(/^pk\./));
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(
    setTelemetryEnabled.mock.invocationCallOrder[0],
  );
  expect(JSON.parse(getMapProps().styleJSON).layers).toMatchObject([
    { paint: { 'background-color': '#e2eae2' } },
  ]);
  expect(screen.UNSAFE_getByType(ShapeSource).props).toMatchObject({
    cluster: true,
    clusterRadius: 40,
    clusterMaxZoomLevel: 15,
  });
  expect(screen.UNSAFE_getByProps({ id: 'clusters' }).props.style).toEqual({
    circleStrokeWidth: 2,
  });
  expect(NativeModules.RNMBXLocationModule.start).not.toHaveBeenCalled();
});

test('with a token, only tiles are remote, so the style loads in airplane mode', async () => {
  await renderMap('pk.office');
  const style = JSON.parse(getMapProps().styleJSON);
  expect(Object.keys(style)).toEqual(['version', 'sources', 'layers']);
  expect(style.sources['base-tiles']).not.toHaveProperty('url');
  expect(style.sources['base-tiles'].tiles[0]).toMatch(
    /^https:\/\/api\.mapbox\.com\/.*=pk\.office$/,
  );
});

test('requests no tile above zoom 16', async () => {
  await renderMap('pk.office');
  expect(JSON.parse(getMapProps().styleJSON).sources['base-tiles'].maxzoom).toBe(16);
});

test('serializes a source again only when its data changes', async () => {
  const toJSON = jest.fn(() => PIN_SOURCE.data);
  const data = { ...PIN_SOURCE.data, toJSON };
  const updateProps = await renderMap(null, { sources: [{ ...PIN_SOURCE, data }] });
  updateProps({ sources: [{ ...PIN_SOURCE, data }], onFeaturePress: jest.fn() });
  expect(toJSON).toHaveBeenCalledTimes(1);
  updateProps({ sources: [{ ...PIN_SOURCE, data: { ...data } }] });
  expect(toJSON).toHaveBeenCalledTimes(2);
});

test('moves the camera whenever the identity of the target changes', async () => {
  const updateProps = await renderMap();
  const updateCameraStop = NativeModules.RNMBXCameraModule.updateCameraStop.mockClear();
  updateProps({});
  updateProps({ cameraTarget: { ...props.cameraTarget } });
  updateProps({ cameraTarget: { zoom: 13, durationMs: 220 } });
  expect(updateCameraStop.mock.calls).toEqual([
    [
      1,
      {
        zoom: 12,
        duration: 0,
        mode: 'None',
        centerCoordinate: expect.stringContaining('[104.42,43.57]'),
      },
    ],
    [1, { zoom: 13, duration: 220, mode: 'Ease' }],
  ]);
});

test('reports a gesture at once, and the camera when it stops, without waiting for tiles', async () => {
  await renderMap();
  jest.useFakeTimers();
  for (const [zoom, isGestureActive] of [
    [12.5, true],
    [13, false],
  ]) {
    getMapProps().onCameraChanged({
      gestures: { isGestureActive },
      properties: { center: [104.42, 43.57], zoom },
    });
  }
  expect(props.onCameraGesture).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  jest.useRealTimers();
  expect(props.onCameraIdle.mock.calls).toEqual([[{ center: POSITION, zoom: 13 }]]);
});

test("reports Android's unmarked double tap as a gesture, and no later camera target", async () => {
  const updateProps = await renderMap();
  const state = { gestures: { isGestureActive: false }, properties: { center: [0, 0], zoom: 13 } };
  getMapProps().onTouchStart();
  getMapProps().onCameraChanged(state);
  updateProps({ cameraTarget: { zoom: 14, durationMs: 220 } });
  getMapProps().onCameraChanged(state);
  expect(props.onCameraGesture).toHaveBeenCalledTimes(1);
});

test('positions the logo by exactly two edges', async () => {
  const insets = { top: 1, right: 2, bottom: 3, left: 4 };
  await renderMap(null, { attributionOffsetPx: insets });
  expect(getMapProps().logoPosition).toEqual({ bottom: 3, left: 4 });
});

test('reports presses on the map and on a feature as positions', async () => {
  await renderMap();
  getMapProps().onPress(FEATURE);
  screen.UNSAFE_getByType(ShapeSource).props.onPress({ features: [FEATURE] });
  expect(props.onPress).toHaveBeenCalledWith(POSITION);
  expect(props.onFeaturePress).toHaveBeenCalledWith({
    sourceId: 'pins',
    position: POSITION,
    properties: { pinId: 'pin' },
  });
});

test('redraws the marker when its image has loaded, and reports the end of a drag', async () => {
  const onDragEnd = jest.fn();
  const element = <Image testID="marker" source={{ uri: 'marker' }} />;
  await renderMap(null, { draggableMarker: { position: POSITION, element, onDragEnd } });
  fireEvent(screen.getByTestId('marker'), 'load');
  screen.UNSAFE_getByType(PointAnnotation).props.onDragEnd(FEATURE);
  expect(NativeModules.RNMBXPointAnnotationModule.refresh).toHaveBeenCalled();
  expect(onDragEnd).toHaveBeenCalledWith(POSITION);
});
