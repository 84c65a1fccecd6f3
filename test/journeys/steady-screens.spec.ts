import { expect, type Page, type Route } from '@playwright/test';

import { test } from './support/fixtures';
import type { Gestures } from './support/gestures';

const TOUR: Parameters<Gestures['press']>[] = [
  [/Latest ride/],
  ['Back'],
  [/^Next · Tomorrow/],
  ['Back'],
  ['Progress', 'tab'],
  ['Ability', 'tab'],
  ['Settings'],
  [/^Connect rides/],
  ['Back'],
];

/** Runs in the page. Names each control, on any tab, that stands elsewhere than when this last ran. */
async function movedControls() {
  await new Promise((resolve) => setTimeout(() => requestIdleCallback(resolve), 50));
  const controls = document.querySelectorAll<HTMLElement & { lastTop?: number }>('main [role][tabindex]');
  return [...controls].flatMap((control) => {
    const { lastTop } = control;
    control.lastTop = control.checkVisibility() ? control.getBoundingClientRect().top : undefined;
    const hasMoved = lastTop && control.lastTop && lastTop !== control.lastTop;
    return hasMoved ? (control.ariaLabel ?? control.textContent) : [];
  });
}

/** Holds every reply back. Gives the function that lets them through one at a time, and looks after each. */
async function holdReplies(page: Page) {
  const held: Route[] = [];
  await page.route('**', (route) =>
    route.request().resourceType() === 'fetch' ? held.push(route) : route.continue(),
  );
  return async function releaseOneByOne() {
    await page.evaluate(movedControls);
    for (let route = held.shift(); route; route = held.shift()) {
      await route.fulfill({ response: await route.fetch() });
      expect.soft(await page.evaluate(movedControls), `moved by ${route.request().url()}`).toEqual([]);
    }
  };
}

// Tall enough that nothing has to be scrolled to.
test.use({ viewport: { width: 390, height: 2400 } });

test('no control moves as the replies for its screen come in', async ({ app, rider, page }) => {
  await rider.atSource('record', { watts: 280 });
  await page.goto('/');
  const releaseOneByOne = await holdReplies(page);
  await app.submitLogin(rider);

  for (const [name, role = 'button'] of TOUR) {
    await expect.poll(() => releaseOneByOne().then(() => app.find(role, name).isVisible())).toBe(true);
    await app.press(name, role);
  }
});
