import { Platform } from 'react-native';

import { start } from '@/components/shell/start';
import { devicePush } from '@/lib/push/device-push';
import { deviceBluetooth } from '@/lib/sensors/device-bluetooth';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
// Only a web page has an origin of its own to fall back on.
if (!apiUrl && Platform.OS !== 'web') throw new Error('This build has no server. Set EXPO_PUBLIC_API_URL.');

start({ apiUrl, billing: null, push: devicePush, bluetooth: deviceBluetooth });
