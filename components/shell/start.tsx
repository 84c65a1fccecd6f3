// Fast Refresh on the web needs the runtime to come first.
import '@expo/metro-runtime';
import '@/global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { setBackendUrl } from '@/lib/backend/exchange';
import { startCrashReports } from '@/lib/crash-reports';
import type { Services } from '@/lib/services';

import { Root } from './root';

export function start({ apiUrl, ...services }: Services): void {
  void preventAutoHideAsync();
  startCrashReports();
  setBackendUrl(apiUrl);
  registerRootComponent(() => <Root services={services} />);
}
