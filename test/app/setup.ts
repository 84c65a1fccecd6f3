import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useActionQueue } from '@/lib/offline/action-queue';
import { useKeptRideStore } from '@/lib/player/kept-rides';
import { closePlayer } from '@/lib/player/open-player';
import { keepDeviceCredential } from '@/lib/session/device-credential';
import { useSession } from '@/lib/session/session';
import { useToasts } from '@/lib/toast';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/London' }]),
  getLocales: jest.fn(() => [{ regionCode: 'GB', measurementSystem: 'uk' }]),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// Reanimated's own mock leaves this hook out.
jest.mock('@/hooks/use-reduced-motion', () => ({ useReducedMotion: jest.fn() }));

jest.mock('@/lib/backend/hand-over-file', () => ({ handOverFile: jest.fn() }));

// Screen tests run on fake timers, so this is the app's time and not the test's.
configure({ asyncUtilTimeout: 5000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(true);
  onlineManager.setOnline(true);
  useSession.setState(useSession.getInitialState());
  useToasts.setState(useToasts.getInitialState());
  useActionQueue.setState({ actions: [] });
  closePlayer();
  useKeptRideStore.setState({ rides: [] });
  await AsyncStorage.clear();
  await keepDeviceCredential(null);
});
