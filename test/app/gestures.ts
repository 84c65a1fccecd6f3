import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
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
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, parseISO(date));
  // The calendar stays open on iOS.
  if (screen.UNSAFE_queryByType(DateTimePicker)) fireEvent.press(field);
  await passTime(0);
}
