import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { deviceError } from '../errors';
import type { Location } from '../system';

async function requirePermission() {
  if (Platform.OS === 'ios') {
    const answer = await Geolocation.requestAuthorization('whenInUse');
    if (answer === 'granted') return;
    throw deviceError(answer === 'disabled' ? 'location_unavailable' : 'location_denied');
  }
  // Android ignores a request for the precise location alone, and users may grant only the rough one.
  const answers = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  if (!Object.values(answers).includes('granted')) throw deviceError('location_denied');
}

export const location: Location = {
  async current() {
    await requirePermission();
    return new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            latitude: coords.latitude,
            longitude: coords.longitude,
            accuracyMeters: coords.accuracy,
          }),
        () => reject(deviceError('location_unavailable')),
        { enableHighAccuracy: true, timeout: 15_000, maximumAge: 10_000 },
      ),
    );
  },
};
