import { create } from 'zustand';

import { TOAST_MS } from '@/constants/timeouts';

import { messageOf } from './backend/api-error';

const READING_MS_PER_CHAR = 70;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Oldest first. */
export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function showToast(message: string, options: Pick<Toast, 'action'> = {}): void {
  const toast = { message, ...options };
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter((shown) => shown.message !== message), toast],
  }));
  setTimeout(() => dismissToast(toast), Math.max(TOAST_MS, message.length * READING_MS_PER_CHAR));
}

export function dismissToast(dismissed: Toast): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast !== dismissed) }));
}

export function showFailure(error: unknown): void {
  showToast(messageOf(error));
}
