// A browser keeps the credential in an HttpOnly cookie, which only the server reads and writes.

export const CLIENT = 'browser';

export async function readDeviceCredential(): Promise<null> {
  return null;
}

export async function keepDeviceCredential(): Promise<void> {}
