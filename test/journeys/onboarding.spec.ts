import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a new rider with a sportive 10 weeks ahead gets a plan that ends on its date', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/');
  await app.press('New here? Sign up');
  await app.fillIn('Email', ' Me@Example.com ');
  await app.fillIn('Password', 'over the hills');
  await app.press('Create account');

  await app.fillIn('Weight', '72,5');
  await app.press(/^Intermediate/, 'radio');
  await app.press('Continue');
  await expect(app.text('Enter your FTP or your threshold heart rate.')).toBeInViewport();
  await app.fillIn('FTP', '250');
  await app.press('Continue');

  await app.seeScreen('When can you ride?');
  await app.press('Continue');

  await app.press('Event', 'radio');
  await app.fillIn('Event name', 'Lakes Sportive');
  await app.press('Sportive', 'radio');
  await app.fillIn('Event date', '2027-07-19');
  await app.press('Continue');

  await app.find('radio', /^The Spark/).scrollIntoViewIfNeeded();
  await app.press('Build my plan');
  await expect(app.text('Choose a coach.')).toBeInViewport();
  await app.press(/^The Analyst/, 'radio');
  await app.press('Build my plan');
  await app.seeScreen('Your plan is ready');
  await app.press('Not now');

  await app.press('Plan', 'tab');
  await app.see('Lakes Sportive · 19 July');
  await expect(app.workoutOn('Tuesday')).toContainText('Planned');
  for (let week = 0; week < 10; week++) await app.press('Next week');
  await expect(app.find('button', /^Monday 19 July/)).toBeVisible();
  await expect(app.find('group', 'Monday')).toContainText(/Lakes Sportive.*Event day/);
  await expect(app.find('group', 'Tuesday')).toBeHidden();
  await expect(app.find('button', 'Next week')).toBeDisabled();

  await app.press('Settings');
  await app.see('me@example.com', '72.5 kg · Intermediate');

  const place = await app.find('button', /^Profile/).boundingBox();
  await page.context().setOffline(true);
  await app.see('Offline');
  expect(await app.find('button', /^Profile/).boundingBox()).toEqual(place);
});
