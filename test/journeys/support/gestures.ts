import { expect, type Page } from '@playwright/test';

export interface Login {
  email: string;
  password: string;
}

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Figures are shown with no-break spaces, which Playwright reads as spaces for a string but not for a pattern. */
function withAnySpaces(words: Name) {
  return typeof words === 'string' ? words : new RegExp(words.source.replaceAll(' ', '\\s'), words.flags);
}

/** What a rider can see and do. A string must match in full, and a pattern in part. */
export function gesturesOn(page: Page) {
  const find = (role: Role, name?: Name) =>
    page.getByRole(role, { name: name && withAnySpaces(name), exact: true });
  const press = (name: Name, role: Role = 'button') => find(role, name).tap();
  const fillIn = (label: string, value: string) => find('textbox', label).fill(value);

  // Screens behind the one in front stay in the page.
  const inFront = page.locator(':visible:not([aria-hidden="true"] *)');
  const text = (words: Name) => page.getByText(withAnySpaces(words), { exact: true }).and(inFront);

  async function see(...texts: Name[]) {
    for (const words of texts) await expect(text(words).first()).toBeVisible();
  }

  async function submitLogin({ email, password }: Login) {
    await fillIn('Email', email);
    await fillIn('Password', password);
    await press('Sign in');
  }

  return {
    find,
    text,
    press,
    fillIn,
    see,
    submitLogin,
    seeScreen: (title: Name) => expect(find('heading', title)).toBeVisible(),
    workoutOn: (weekday: string) => find('group', weekday).getByRole('button').first(),

    async signIn(login: Login) {
      await page.goto('/');
      await submitLogin(login);
      await expect(find('button', 'Settings')).toBeVisible();
    },

    /** The app saves a reply a moment after showing it. `key` is any part of its query's key. */
    waitForSaved: (key: string) =>
      page.waitForFunction((part) => Object.values(localStorage).join().includes(part), key, {
        polling: 100,
      }),

    /** The app's own files still load, as they do on a phone. Gives the function that brings the backend back. */
    async loseBackend() {
      await page.route('**', (route) =>
        route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
      );
      return () => page.unrouteAll({ behavior: 'wait' });
    },

    async addFiles(files: Record<string, Buffer | string>) {
      const [picker] = await Promise.all([page.waitForEvent('filechooser'), press('Add a ride file')]);
      const mimeType = 'application/octet-stream';
      await picker.setFiles(
        Object.entries(files).map(([name, content]) => ({ name, mimeType, buffer: Buffer.from(content) })),
      );
    },
  };
}

export type Gestures = ReturnType<typeof gesturesOn>;
