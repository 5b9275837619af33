import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationProvider, LocationResult } from '../services/device-services';

// On iOS the timeout includes the time for which the permission dialog is open.
const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 30_000, maximumAge: 10 * 60_000 };

const readPosition = (): Promise<LocationResult> =>
  new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'located', lat: coords.latitude, lng: coords.longitude }),
      (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      POSITION_OPTIONS,
    );
  });

export const locationProvider: LocationProvider = {
  async getLocation() {
    const isAndroid = Platform.OS === 'android';
    Geolocation.setRNConfiguration({
      // The library's Android request includes ACCESS_FINE_LOCATION, which the app does not declare.
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    if (isAndroid) {
      const result = await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION');
      if (result !== 'granted') return { status: 'denied' };
    }
    return readPosition();
  },
};
