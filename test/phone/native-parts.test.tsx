import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native/pure';
import * as Location from 'expo-location';
import { AccessibilityInfo, Platform } from 'react-native';
import MapView from 'react-native-maps';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { NativeDatePicker } from '../../app/src/platform/native/native-date-picker';
import { nativeLocator } from '../../app/src/platform/native/native-locator';
import { NativeMap } from '../../app/src/platform/native/native-map';
import { serverOrigin } from '../../app/src/platform/native/server-origin';
import { Failure } from '../../app/src/ui/notice';
import { aPlace } from '../support/catalogs';

// These libraries are native code, so this checks only our side of them.
const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, children }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return children;
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 38.9, longitude: -77.3 } }),
}));

test.each([
  [true, 0, { lat: 38.9, lng: -77.3 }],
  [false, 1, null],
])('with the location’s permission %s, it is asked for %i times', async (granted, asks, fix) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.requestForegroundPermissionsAsync.mockClear();
  expect(await nativeLocator.locate()).toEqual(fix);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(asks);
});

test('a failure is spoken by the screen reader', () => {
  render(<Failure message="Not allowed" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Not allowed');
});

test('the map clusters neighbors, zooms in on a cluster, and opens a lone pin', () => {
  const lone = aPlace({ name: 'Lone Market', type: 'grocery', lat: 38.7 });
  const onPressPin = jest.fn();
  render(
    <NativeMap
      pins={[aPlace(), aPlace({ lat: 38.901 }), lone]}
      center={{ lat: 38.8, lng: -77.26 }}
      span={0.5}
      onPressPin={onPressPin}
    />,
  );

  fireEvent.press(screen.getByLabelText('2 places, zoom in'));
  const [region] = mockAnimateToRegion.mock.lastCall;
  expect(region.latitude).toBeCloseTo(38.9, 2);
  expect(region.latitudeDelta).toBeLessThan(0.05);

  fireEvent.press(screen.getByLabelText('Lone Market, Grocery'));
  expect(onPressPin).toHaveBeenCalledWith(lone.id);

  const acrossTheDateLine = {
    latitude: 30,
    longitude: -130,
    latitudeDelta: 120,
    longitudeDelta: -220,
  };
  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', acrossTheDateLine);
  expect(screen.queryAllByLabelText('Lone Market, Grocery')).toHaveLength(1);
});

test('the date picker gives back the day that was picked', () => {
  const onChange = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ bottom: 0 }}>
      <NativeDatePicker label="Visit date" value="2027-01-07" onChange={onChange} />
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByLabelText('Visit date: Jan 7, 2027'));

  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  picker.onValueChange({}, new Date(2027, 0, 5, 23, 30));
  expect(onChange.mock.calls).toEqual([['2027-01-05']]);
});

test('a release talks only to an https server', () => {
  expect(serverOrigin('https://pizza.example/', true)).toBe('https://pizza.example');
  expect(serverOrigin('http://laptop.local:3000', false)).toBe('http://laptop.local:3000');
  expect(() => serverOrigin('http://pizza.example', true)).toThrow('https');
});
