import 'react-native-gesture-handler/jestSetup';

import { render } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ScrubChart } from '@/components/charts/scrub-chart';

test('a drag chooses the points that it passes, and stops at the last', () => {
  const onChoose = jest.fn();
  const chart = { summary: 'Fitness', reading: 'Today', height: 100, count: 10, index: 0, onChoose };
  render(
    <ScrubChart {...chart} indexAt={(x) => x / 10}>
      {() => null}
    </ScrubChart>,
  );
  fireGestureHandler(getByGestureTestId('scrub'), [{ x: 10 }, { x: 42 }, { x: 500 }]);
  expect(onChoose.mock.calls).toEqual([[4], [9]]);
});
