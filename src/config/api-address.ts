import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '4000';

/** In development the API runs beside Expo. The built web app is served by the API itself. */
function defaultAddress(): string {
  if (Platform.OS === 'web') return __DEV__ ? `http://${location.hostname}:${DEV_PORT}` : location.origin;
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:${DEV_PORT}`;
}

export const API_ADDRESS = (process.env.EXPO_PUBLIC_API_URL || defaultAddress()).replace(/\/$/, '');

/** A picture on our own backend, whatever host its record names: saved records outlive addresses. */
export function mediaAddress(url: string): string {
  return `${API_ADDRESS}/media/${url.split('/media/').pop()}`;
}
