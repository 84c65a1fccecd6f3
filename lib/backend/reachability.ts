import { onlineManager } from '@tanstack/react-query';

import { OFFLINE_PROBE_MS } from '@/constants/timeouts';

import { api } from './api';
import { hasCode } from './api-error';

async function probe(): Promise<void> {
  const wasAnswered = await api('getHealth').then(
    () => true,
    (error) => !hasCode(error, 'unreachable', 'timeout'),
  );
  if (wasAnswered) onlineManager.setOnline(true);
}

/** Asks for the backend until it answers, which puts the app back online. Returns the function that stops. */
export function probeBackend(): () => void {
  const timer = setInterval(probe, OFFLINE_PROBE_MS);
  return () => clearInterval(timer);
}
