import { expect } from '@playwright/test';

import { roadOf, routeGpx } from '@/test/builders/events';

import { test } from './support/fixtures';

test.use({
  answers: {
    goal: { kind: 'event', eventName: 'Hill Fondo', eventDate: '2027-08-22', eventType: 'gran_fondo' },
  },
});

test('a course file gives the event its climbs and a verdict, which one tap mends, and the page opens offline', async ({
  app,
  page,
  rider,
}) => {
  await app.signIn(rider);
  await app.press(/until Hill Fondo/);
  await app.press('Add its size');
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), app.press('Choose a course file')]);
  const course = routeGpx(roadOf([50, 0], [15, 7], [15, -7], [40, 0]));
  await picker.setFiles({ name: 'fondo.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(course) });
  await expect(app.find('textbox', 'Distance')).toHaveValue('120');
  await app.press('Save');
  await app.see('Pace the climbs', 'Expect a hard finish');

  await app.press(/^Add (one .* day|these two days)$/);
  await app.see('This plan prepares you');

  await app.waitForSaved('"longerDays":[]');
  await app.loseBackend();
  await page.reload();
  await app.see('This plan prepares you', 'Pace the climbs', 'Fuel per hour');
});
