import { create } from 'zustand';

/** Carries the typed address to "Forgot password". As a route parameter it would land in browser history. */
export const useResetEmail = create<string>(() => '');
