import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it, and goes to the first screen instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
