import * as SecureStore from 'expo-secure-store';

const KEY = 'device-credential';

export const CLIENT: 'phone' | 'browser' = 'phone';

export function readDeviceCredential(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

/** Null forgets it. */
export function keepDeviceCredential(credential: string | null): Promise<void> {
  return credential ? SecureStore.setItemAsync(KEY, credential) : SecureStore.deleteItemAsync(KEY);
}
