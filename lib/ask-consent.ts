import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows a source's consent page. Gives the link that it came back through, or null if the rider closed it. */
export async function askConsent(url: string, returnUrl: string): Promise<string | null> {
  const session = await openAuthSessionAsync(url, returnUrl);
  return session.type === 'success' ? session.url : null;
}
