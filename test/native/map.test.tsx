import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import MapView, {Circle, Marker} from 'react-native-maps';
import {KM_PER_DEGREE} from '../../models/geo/point';
import {DeviceMap} from '../../native/DeviceMap';
import {LIMA} from '../support/samples';

// The library's own JavaScript runs; only its native module is missing.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const SIZE = {width: 400, height: 600};
const frame = {center: LIMA, radiusKm: 5};
const mapView = () => screen.UNSAFE_getByType(MapView);
/** Sends an event as the native view would. */
const emit = (name, nativeEvent) =>
  act(() =>
    mapView()
      .find(node => typeof node.type === 'string' && node.props[name])
      .props[name]({nativeEvent}),
  );

async function show(given) {
  const props = {frame, onViewChange: jest.fn(), ...given};
  render(<DeviceMap {...props} />);
  await act(async () => {});
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: SIZE}});
  const moves = jest
    .spyOn(mapView().instance, 'animateToRegion')
    .mockImplementation(() => {});
  return {props, moves};
}

test('it opens on the frame, and moves to a new one only once it is ready', async () => {
  const {props, moves} = await show();
  const {latitude, latitudeDelta} = mapView().props.initialRegion;
  expect(latitude).toBe(LIMA.lat);
  expect(latitudeDelta * KM_PER_DEGREE).toBeCloseTo(17, 0);
  expect(props.onViewChange).toHaveBeenCalledWith(
    expect.objectContaining({center: LIMA, ...SIZE}),
  );

  const center = {lat: -16.4, lng: -71.5};
  screen.rerender(<DeviceMap {...props} frame={{center, radiusKm: 1}} />);
  expect(moves).not.toHaveBeenCalled();
  emit('onMapReady');
  expect(moves.mock.calls).toMatchObject([
    [{latitude: -16.4, longitude: -71.5}],
  ]);
});

test('it draws the radius in metres, and markers that can be pressed', async () => {
  const onPress = jest.fn();
  await show({
    ring: frame,
    markers: [
      {
        id: 'a',
        point: LIMA,
        label: 'Mill',
        view: <Text>7</Text>,
        layer: 2,
        onPress,
      },
    ],
  });
  emit('onMapReady');
  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(5000);
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    coordinate: {latitude: LIMA.lat, longitude: LIMA.lng},
    zIndex: 2,
  });
  fireEvent.press(screen.getByText('7'), {stopPropagation() {}});
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([0.4, -359.6])(
  'a span of %d° across the date line is 44 km',
  async longitudeDelta => {
    const {props} = await show();
    emit('onMapReady');
    emit('onRegionChangeComplete', {
      region: {
        latitude: 0,
        longitude: 179.9,
        latitudeDelta: 0.6,
        longitudeDelta,
      },
    });
    const [{center, kmPerPoint}] = props.onViewChange.mock.lastCall;
    expect(center).toEqual({lat: 0, lng: 179.9});
    expect(kmPerPoint * SIZE.width).toBeCloseTo(44.5, 0);
  },
);
