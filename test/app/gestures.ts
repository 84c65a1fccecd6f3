import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';

import { passTime } from './render-app';

export async function see(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await passTime(0);
}

export async function fillIn(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await passTime(0);
}

export async function pickDate(label: string, date: string) {
  const field = await screen.findByRole('button', { name: label });
  fireEvent.press(field);
  const inline = screen.UNSAFE_queryByType(DateTimePicker);
  const calendar = inline?.props ?? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  await act(async () => calendar.onValueChange({}, parseISO(date)));
  // The calendar stays open on iOS.
  if (inline) fireEvent.press(field);
  await passTime(0);
}

export async function skipToday() {
  await press('Skip');
  await press('Too tired');
  await press('Skip workout');
}
