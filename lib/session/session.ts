import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Session } from '@/contract/auth';
import { useToasts } from '@/lib/toast';

import { keepDeviceCredential } from './device-credential';

const RIDER_KEY = 'rider-id';

interface SessionState {
  isRestored: boolean;
  /** Remembered between launches, so that the rider's cache opens before the network answers. */
  riderId: string | null;
  /** Never stored. After a launch it is null until the first call renews it. */
  token: string | null;
}

export const useSession = create<SessionState>(() => ({ isRestored: false, riderId: null, token: null }));

export async function restoreSession(): Promise<void> {
  useSession.setState({ riderId: await AsyncStorage.getItem(RIDER_KEY), isRestored: true });
}

export async function beginSession({ riderId, token, deviceCredential }: Session): Promise<void> {
  if (deviceCredential) await keepDeviceCredential(deviceCredential);
  await AsyncStorage.setItem(RIDER_KEY, riderId);
  useSession.setState({ riderId, token });
}

/** Leaves unsent work on the device, for when the same rider signs in again. */
export async function endSession(): Promise<void> {
  useSession.setState({ riderId: null, token: null });
  useToasts.setState({ toasts: [] });
  await Promise.all([AsyncStorage.removeItem(RIDER_KEY), keepDeviceCredential(null)]);
}
