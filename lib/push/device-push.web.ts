import type { Push } from './push';

/** A browser has no APNs or FCM token. */
export const devicePush: Push | null = null;
