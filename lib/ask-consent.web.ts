import { openBrowserAsync } from 'expo-web-browser';

/** Browsers block a pop-up that opens after a request, so this tab goes, and the return link loads the app again. */
export async function askConsent(url: string): Promise<null> {
  await openBrowserAsync(url, { windowName: '_self' });
  return null;
}
