import * as Location from 'expo-location';
import type { Locator } from '../platform';

const RECENT_FIX_MS = 5 * 60_000;

const isAllowed = async (): Promise<boolean> =>
  (await Location.getForegroundPermissionsAsync()).granted;

export const nativeLocator: Locator = {
  isAllowed,
  async locate() {
    // Android leaves the app to ask, even for what is granted, and each return would ask again.
    const isGranted =
      (await isAllowed()) || (await Location.requestForegroundPermissionsAsync()).granted;
    if (!isGranted) return null;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
