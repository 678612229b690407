import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_API_PORT = 8000;

/** Returns the address of the API on the computer that serves this bundle. */
export function getDevApiUrl(): string {
  const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${bundleHost ?? 'localhost'}`);
  // Browser flows serve an exported build, with their own API on the next port.
  return `http://${hostname}:${__DEV__ ? DEV_API_PORT : Number(port) + 1}`;
}
