import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Push } from '@/lib/push/push';
import { showToast } from '@/lib/toast';

import { agrees, type Switches } from './switches';

const POLL_MS = 2000;
const TOKEN_KEY = 'local-push-token';

interface SentPush {
  title: string;
  body: string;
  data?: { rideId?: string };
}

/** Like a real token, it stays the same from one launch to the next. */
async function fakeToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${Math.random().toString(36).slice(2)}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Shows a banner for each push that the dev server's gateway receives for this device. */
export function createLocalPush(apiUrl: string, switches: Switches): Push {
  const ownToken = fakeToken();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';

  async function fetchOwnPushes(): Promise<SentPush[]> {
    const response = await fetch(`${apiUrl}/stand-ins/pushes/${await ownToken}`);
    const { pushes }: { pushes: SentPush[] } = await response.json();
    return pushes;
  }

  return {
    requestPermission: () => agrees(switches.push),
    getToken: async () => (switches.push === 'refuse' ? null : { token: await ownToken, platform }),
    onReceive(listener) {
      let seen = Infinity;
      const showNew = (pushes: SentPush[]): void => {
        for (const { title, body, data } of pushes.slice(seen)) {
          const open = (): void => listener({ rideId: data?.rideId, wasTapped: true });
          listener({ rideId: data?.rideId, wasTapped: false });
          showToast(`${title}\n${body}`, { action: { label: 'View', onPress: open } });
        }
        seen = pushes.length;
      };
      // A poll that fails is made up for by the next.
      const poll = (): Promise<void> => fetchOwnPushes().then(showNew, () => {});
      const timer = setInterval(poll, POLL_MS);
      void poll();
      return () => clearInterval(timer);
    },
  };
}
