import { create } from 'zustand';

import { messageOf } from './backend/api-error';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Those still to be read, oldest first. */
export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function showToast(message: string, options: Pick<Toast, 'action'> = {}): void {
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter((toast) => toast.message !== message), { message, ...options }],
  }));
}

export function dismissToast(dismissed: Toast): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast !== dismissed) }));
}

export function showFailure(error: unknown): void {
  showToast(messageOf(error));
}
