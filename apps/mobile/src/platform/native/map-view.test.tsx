import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode, Ref } from 'react';
import { Platform, Text } from 'react-native';

import { lightColors, ThemeProvider } from '../../theme';
import { CAR_GLIDE_MS, type MapViewProps } from '../map';
import { NativeMapView } from './map-view';

const mockMap = { animateToRegion: jest.fn(), getCamera: jest.fn() };
const mockMarker = { redraw: jest.fn() };
const mockOnRender = jest.fn();
const mockIsFocused = jest.fn(() => true);

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockIsFocused() }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const mockComponent = (testID: string, getHandle: () => object) =>
    function MockComponent({ ref, ...props }: { ref: Ref<object>; children: ReactNode }) {
      useImperativeHandle(ref, getHandle);
      mockOnRender(testID);
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: mockComponent('native-map', () => mockMap),
    Circle: mockComponent('circle', () => ({})),
    Marker: mockComponent('marker', () => mockMarker),
    Polyline: mockComponent('polyline', () => ({})),
  };
});

jest.useFakeTimers();

const CITY_CENTER = { lat: 54.62, lon: 39.73 };
const GPS_POSITION = { lat: 54.65, lon: 39.7 };
const CAR = { id: 'car-1', ...CITY_CENTER, heading: 90 };

const getMap = () => screen.getByTestId('native-map');
const getMarkerProps = () => screen.getByTestId('marker').props;
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

/** Returns a function that renders the map again with other props. */
function renderMap(props: Partial<MapViewProps> = {}) {
  const buildMap = (nextProps?: Partial<MapViewProps>) => (
    <NativeMapView camera={{ center: CITY_CENTER }} {...props} {...nextProps} />
  );
  render(buildMap(), { wrapper: ThemeProvider });
  const layout = { width: 390, height: 844 };
  fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
  fireEvent(getMap(), 'mapReady');
  jest.clearAllMocks();
  return (nextProps: Partial<MapViewProps>) => screen.rerender(buildMap(nextProps));
}

test('a late GPS position recentres the map', () => {
  const updateMap = renderMap();

  updateMap({ camera: { center: GPS_POSITION } });

  expect(mockMap.animateToRegion.mock.lastCall[0]).toMatchObject({
    latitude: GPS_POSITION.lat,
    longitude: GPS_POSITION.lon,
  });
});

test('an equal camera does not move the map', () => {
  const updateMap = renderMap();

  updateMap({ camera: { center: { ...CITY_CENTER } } });

  expect(mockMap.animateToRegion).not.toHaveBeenCalled();
});

test('a late GPS position leaves a map that the user has moved', () => {
  const updateMap = renderMap();
  fireEvent(getMap(), 'panDrag');

  updateMap({ camera: { center: GPS_POSITION } });

  expect(mockMap.animateToRegion).not.toHaveBeenCalled();
});

test('a new cameraKey returns a moved map to its camera', () => {
  const updateMap = renderMap({ cameraKey: 1 });
  fireEvent(getMap(), 'panDrag');

  updateMap({ cameraKey: 2 });

  expect(mockMap.animateToRegion).toHaveBeenCalledTimes(1);
});

test('a map that the user has moved keeps the search rings', () => {
  renderMap({ pulse: { center: CITY_CENTER, radiusM: 3000 } });

  fireEvent(getMap(), 'panDrag');

  const actualRadii = screen.getAllByTestId('circle').map(({ props }) => props.radius);
  expect(actualRadii).toEqual([1000, 2000, 3000]);
});

test('the map of a covered screen is unmounted on Android only', () => {
  const updateMap = renderMap();
  mockIsFocused.mockReturnValueOnce(false);

  updateMap({});

  const expectedMapCount = Platform.OS === 'android' ? 0 : 1;
  expect(screen.queryAllByTestId('native-map')).toHaveLength(expectedMapCount);
});

test('a route that arrives after a marker is appended to the children of the map', () => {
  const updateMap = renderMap({ cars: [CAR] });

  updateMap({ route: [CITY_CENTER, GPS_POSITION] });

  const actualOrder = screen.getAllByTestId(/marker|polyline/).map(({ props }) => props.testID);
  expect(actualOrder).toEqual(['marker', 'polyline']);
});

test("only the user's own move reports a centre", async () => {
  const onUserMoveEnd = jest.fn();
  renderMap({ onUserMoveEnd });
  mockMap.getCamera.mockResolvedValue({ center: { latitude: 54.7, longitude: 39.8 } });

  await act(async () => fireEvent(getMap(), 'regionChangeComplete'));
  fireEvent(getMap(), 'regionChangeStart', {}, { isGesture: true });
  await act(async () => fireEvent(getMap(), 'regionChangeComplete'));

  expect(onUserMoveEnd.mock.calls).toEqual([[{ lat: 54.7, lon: 39.8 }]]);
});

test('the insets become the padding, which keeps the logo above the sheet', () => {
  renderMap({ insets: { top: 100, bottom: 320 } });

  expect(getMap().props.mapPadding).toEqual({ top: 100, bottom: 320, left: 0, right: 0 });
});

test("the theme's colours are set as customMapStyle", () => {
  renderMap();

  expect(getMap().props.customMapStyle[0].stylers).toEqual([{ color: lightColors.mapLand }]);
});

test('no marker tracks view changes', () => {
  const marker = { id: 'pickup', coordinate: CITY_CENTER, content: <Text>A</Text> };
  renderMap({ cars: [CAR], markers: [marker] });

  const actualFlags = screen.getAllByTestId('marker').map(({ props }) => props.tracksViewChanges);

  expect(actualFlags).toEqual([false, false]);
});

test('of 20 cars, only the one that moved renders again', () => {
  const parkedCars = Array.from({ length: 19 }, (_, index) => ({ ...CAR, id: `parked-${index}` }));
  const updateMap = renderMap({ cars: [CAR, ...parkedCars] });

  updateMap({ cars: [{ ...CAR, ...GPS_POSITION }, ...parkedCars.map((car) => ({ ...car }))] });

  expect(mockOnRender.mock.calls.filter(([testID]) => testID === 'marker')).toHaveLength(1);
});

test('a car glides to its new position', () => {
  const updateMap = renderMap({ cars: [CAR] });

  updateMap({ cars: [{ ...CAR, ...GPS_POSITION }] });
  advanceTime(CAR_GLIDE_MS / 2);

  expect(getMarkerProps().coordinate.latitude).toBeCloseTo((CAR.lat + GPS_POSITION.lat) / 2, 3);
});

test('a car reaches a position that arrives during a glide', () => {
  const updateMap = renderMap({ cars: [CAR] });
  updateMap({ cars: [{ ...CAR, ...GPS_POSITION }] });
  advanceTime(CAR_GLIDE_MS / 2);

  updateMap({ cars: [{ ...CAR, lat: 54.7, lon: 39.8 }] });
  advanceTime(2 * CAR_GLIDE_MS);

  expect(getMarkerProps().coordinate).toEqual({ latitude: 54.7, longitude: 39.8 });
});

test('a car turns gradually, by the smaller angle', () => {
  const updateMap = renderMap({ cars: [{ ...CAR, heading: 350 }] });

  updateMap({ cars: [{ ...CAR, heading: 30 }] });
  advanceTime(CAR_GLIDE_MS / 10);

  expect(getMarkerProps().rotation).toBeCloseTo(370, -1);
});

test('a car that stops keeps its heading', () => {
  const updateMap = renderMap({ cars: [CAR] });

  updateMap({ cars: [{ ...CAR, heading: undefined }] });
  advanceTime(CAR_GLIDE_MS);

  expect(getMarkerProps().rotation).toBe(CAR.heading);
});
