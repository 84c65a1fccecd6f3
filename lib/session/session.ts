import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Session } from '@/contract/auth';
import { deleteCachedFiles } from '@/lib/cache/cached-files';
import { useToasts } from '@/lib/toast';

import { keepDeviceCredential } from './device-credential';

const RIDER_KEY = 'rider-id';
const OWED_SIGN_OUT_KEY = 'owed-sign-out';

interface SessionState {
  /** Remembered between launches, so that the rider's cache opens before the network answers. */
  riderId: string | null;
  /** Never stored. After a launch it is null until the first call renews it. */
  token: string | null;
  /** A rider has signed out and the server has yet to hear. The device credential is kept only to tell it. */
  owesSignOut: boolean;
  /** Why the server ended the last session, for the sign-in screen. */
  reason: string | null;
}

export const useSession = create<SessionState>(() => ({
  riderId: null,
  token: null,
  owesSignOut: false,
  reason: null,
}));

export async function restoreSession(): Promise<void> {
  const [[, riderId], [, owed]] = await AsyncStorage.multiGet([RIDER_KEY, OWED_SIGN_OUT_KEY]);
  useSession.setState((session) => ({
    riderId,
    token: session.riderId === riderId ? session.token : null,
    owesSignOut: owed !== null,
  }));
}

export async function beginSession({ riderId, token, deviceCredential }: Session): Promise<void> {
  if (deviceCredential) await keepDeviceCredential(deviceCredential);
  await AsyncStorage.setItem(RIDER_KEY, riderId);
  useSession.setState({ riderId, token, reason: null });
}

/** Leaves unsent work on the device, for when the same rider signs in again. */
export async function endSession({
  owesSignOut = false,
  reason = null,
}: Partial<SessionState> = {}): Promise<void> {
  useSession.setState({ riderId: null, token: null, owesSignOut, reason });
  useToasts.setState({ toasts: [] });
  await AsyncStorage.multiRemove([RIDER_KEY, OWED_SIGN_OUT_KEY]);
  await (owesSignOut ? AsyncStorage.setItem(OWED_SIGN_OUT_KEY, 'true') : keepDeviceCredential(null));
  deleteCachedFiles();
}
