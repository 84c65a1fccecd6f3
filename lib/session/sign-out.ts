import AsyncStorage from '@react-native-async-storage/async-storage';

import { OFFLINE_PROBE_MS } from '@/constants/timeouts';
import { routes } from '@/contract/routes';
import { api, redeemDeviceCredential } from '@/lib/backend/api';
import { hasCode } from '@/lib/backend/api-error';
import { exchange, fetchAccepted } from '@/lib/backend/exchange';
import { removeActions } from '@/lib/offline/action-queue';

import { endSession, useSession } from './session';

/** For a rider who leaves on purpose: their unsent actions go too. Those of others who use this device stay. */
export async function wipeDevice(riderId: string, { owesSignOut = false } = {}): Promise<void> {
  removeActions((action) => action.riderId === riderId);
  await endSession({ owesSignOut });
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.filter((key) => key.includes(riderId)).map((key) => AsyncStorage.removeItem(key)));
}

/** The device is wiped even when the server can't be told yet. */
export async function signOut(riderId: string): Promise<void> {
  const owesSignOut = await api('logOut').then(
    () => false,
    (error) => !hasCode(error, 'signed_out'),
  );
  await wipeDevice(riderId, { owesSignOut });
}

async function revokeDevice(): Promise<void> {
  try {
    const { token } = await redeemDeviceCredential();
    await exchange({ ...routes.logOut, token }, fetchAccepted);
  } catch (error) {
    if (!hasCode(error, 'signed_out')) throw error;
  }
  await endSession();
}

let revocation: Promise<void> | null = null;

/** A new sign-in waits for this, because it replaces the credential that is to be revoked. */
export async function sendOwedSignOut(): Promise<void> {
  if (useSession.getState().owesSignOut) revocation ??= revokeDevice().finally(() => (revocation = null));
  await revocation;
}

/** A try that fails is made up for by the next. Returns the function that stops. */
export function keepSendingSignOut(): () => void {
  const timer = setInterval(() => sendOwedSignOut().catch(() => {}), OFFLINE_PROBE_MS);
  return () => clearInterval(timer);
}
