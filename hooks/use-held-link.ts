import { createURL, useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useSession } from '@/lib/session/session';

/** Signing in leads on from these by itself. */
const ENTRANCE = /^\/(sign-in|forgot-password)?(\?|$)/;

let heldPath: string | null = null;

/** The root is the page's origin in a browser, the app's scheme on a phone, and the dev server in Expo Go. */
function pathOf(url: string | null): string {
  const root = createURL('/').replace(/\/+$/, '');
  return url?.startsWith(root) ? url.slice(root.length).replace(/^\/*/, '/') : '/';
}

/** Keeps a link that arrives before there is a session. */
export function useLinkHolding(): void {
  const url = useLinkingURL();
  useEffect(() => {
    const path = pathOf(url);
    if (!useSession.getState().token && !ENTRANCE.test(path)) heldPath = path;
  }, [url]);
}

/** Follows the held link if these screens opened by signing in. A rider who was still signed in is there already. */
export function useHeldLink(isOnboarded: boolean): void {
  const hasToken = useSession(({ token }) => token !== null);
  const [isFollowed] = useState(hasToken && isOnboarded);
  useEffect(() => {
    if (isFollowed && heldPath) router.navigate(heldPath);
    if (hasToken) heldPath = null;
  }, [isFollowed, hasToken]);
}
