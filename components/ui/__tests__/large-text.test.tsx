import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { MAX_DISPLAY_SCALE } from '@/constants/typography';
import { Backend } from '@/test/app/backend';
import { press, see } from '@/test/app/gestures';
import { renderApp } from '@/test/app/render-app';
import { aRide } from '@/test/builders/ride';
import { aToday } from '@/test/builders/training';

beforeAll(() => Dimensions.set({ window: { width: 360, height: 640, scale: 3, fontScale: 2 } }));

test("a sheet's words grow freely, and its pinned parts leave them room", async () => {
  await renderApp('/');
  await press('Skip');

  expect(await screen.findByText(/^Your progress is kept/)).not.toHaveProp('maxFontSizeMultiplier');
  expect(screen.getByText('Skip workout')).toHaveProp('maxFontSizeMultiplier', MAX_DISPLAY_SCALE);
});

test('a name gets twice the lines before it is cut short', async () => {
  const latestRide = aRide({ name: 'Over the moors and home' });
  await renderApp('/', { backend: new Backend({ getToday: aToday({ latestRide }) }) });

  expect(await screen.findByText(latestRide.name)).toHaveProp('numberOfLines', 4);
});

test("a stepper keeps room for its longest value, so its buttons don't move", async () => {
  await renderApp('/settings/availability');
  await see('Availability');

  expect(screen.getAllByText(/^\dh( \d+m)?$/)[0]).toHaveStyle({ minWidth: 132 });
});
