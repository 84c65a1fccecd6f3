import { expect } from '@playwright/test';

import { rowsMentioning } from '@/test/server/catalogue';

import { test } from './support/fixtures';

const WRONG_LOGIN = 'Wrong email or password.';

test('a deleted account cannot sign in, and leaves no rides on the server', async ({ app, rider, site }) => {
  await rider.atSource('ride');
  expect(await rowsMentioning(site.db, rider.id)).toContainEqual(
    expect.objectContaining({ table: 'public.rides' }),
  );
  await app.signIn(rider);

  await app.press('Settings');
  await app.press('Delete account');
  await expect(app.find('button', 'Delete everything')).toBeDisabled();
  await app.fillIn('Type DELETE to confirm', 'DELETE');
  await app.press('Delete everything');

  await app.submitLogin(rider);
  await app.see(WRONG_LOGIN);
  expect(await rowsMentioning(site.db, rider.id)).toEqual([]);
});

test('a forgotten password is replaced with the emailed code, and the old one stops working', async ({
  app,
  rider,
  site,
  page,
}) => {
  const password = 'a brand new password';
  await page.goto('/');
  await app.fillIn('Email', rider.email);
  await app.press('Forgot password?');
  await app.press('Send code');
  await app.seeScreen('Check your email');

  await site.finishJobs();
  const mail = (await site.mails()).find(({ to }) => to === rider.email);
  await app.fillIn('Code', String(mail?.text.match(/\d{6}/)));
  await app.fillIn('New password', password);
  await app.press('Save and sign in');
  await app.seeScreen('Today');

  await app.press('Settings');
  await app.press('Sign out');
  await app.find('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await app.submitLogin(rider);
  await app.see(WRONG_LOGIN);
  await app.submitLogin({ ...rider, password });
  await app.seeScreen('Today');
});
