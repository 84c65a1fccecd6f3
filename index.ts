import { start } from '@/components/shell/start';
import { devicePush } from '@/lib/push/device-push';

start({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '', billing: null, push: devicePush });
