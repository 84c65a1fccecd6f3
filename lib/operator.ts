import { openURL } from 'expo-linking';

import { showToast } from './toast';

/** For the middle of a sentence. `contact` is the email or web address that the server gives, if any. */
export function operatorName(contact: string | null): string {
  return `whoever runs your Pacewright server${contact ? ` (${contact})` : ''}`;
}

export function contactOperator(contact: string): void {
  openURL(/^https?:/i.test(contact) ? contact : `mailto:${contact}`).catch(() =>
    showToast(`This device has no app that opens ${contact}.`),
  );
}
