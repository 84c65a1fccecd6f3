import type { PushPlatform } from '@/contract/account';

export interface PushToken {
  token: string;
  platform: PushPlatform;
}

export interface PushEvent {
  rideId: string | undefined;
  /** False when the push has only arrived. */
  wasTapped: boolean;
}

export interface Push {
  requestPermission(): Promise<boolean>;
  /** Null without permission. */
  getToken(): Promise<PushToken | null>;
  /** Returns the function that stops listening. */
  onReceive(listener: (event: PushEvent) => void): () => void;
}
