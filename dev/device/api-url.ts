import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev API runs on the machine that served the bundle. With no port given, it served the bundle itself. */
export function devApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  if (!port) return '';
  const bundleUrl = Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundleUrl).hostname}:${port}`;
}
