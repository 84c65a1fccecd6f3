import { screen } from '@testing-library/react-native';

import { storedOnDevice } from '@/test/app/device-storage';
import { fillIn, press, see } from '@/test/app/gestures';
import { renderApp, restartApp } from '@/test/app/render-app';

async function signIn(email = 'rider@example.com') {
  await fillIn('Email', email);
  await fillIn('Password', 'long enough');
  await press('Sign in');
}

const findTabs = () => screen.findByRole('tab', { name: 'Today' });

test('a returning rider reaches Today, however the address was typed', async () => {
  const { backend } = await renderApp('/', { signIn: false });
  await signIn(' Me@Example.com ');

  expect(await findTabs()).toBeSelected();
  expect(backend.calls('logIn')).toEqual([
    { body: { email: 'me@example.com', password: 'long enough', client: 'phone' } },
  ]);
});

test('wrong credentials show the error in place and keep what was typed', async () => {
  const { backend } = await renderApp('/', { signIn: false });
  backend.fail('logIn', 'wrong_credentials', 'The email or password is wrong.');
  await signIn();

  await see('The email or password is wrong.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('rider@example.com');
});

test('a short password is refused before sign-up is sent', async () => {
  const { backend } = await renderApp('/', { signIn: false });
  await press('New here? Sign up');
  await fillIn('Email', 'new@example.com');
  await fillIn('Password', 'short');
  await press('Create account');

  await see('Use at least 8 characters.');
  expect(backend.calls('signUp')).toEqual([]);
});

test('the rider stays signed in after a restart, though no secret is in plain storage', async () => {
  await renderApp('/', { signIn: false });
  await signIn();
  await findTabs();
  const { backend } = await restartApp('/');
  await findTabs();
  const stored = await storedOnDevice();

  expect(backend.calls('renewSession')).toEqual([{ body: { deviceCredential: 'device-credential' } }]);
  expect(stored).not.toMatch(/session-token|device-credential|long enough/);
});

test('a wrong reset code is explained, and the right one signs the rider in', async () => {
  const { backend } = await renderApp('/', { signIn: false });
  await fillIn('Email', 'rider@example.com');
  await press('Forgot password?');
  await press('Send code');
  await fillIn('Code', '123 456');
  await fillIn('New password', 'a new password');
  backend.fail('resetPassword', 'wrong_code', 'That code is wrong or has expired.');
  await press('Save and sign in');
  await see('That code is wrong or has expired.');

  backend.recover();
  await press('Save and sign in');
  await findTabs();
  expect(backend.calls('resetPassword')[1].body).toMatchObject({
    email: 'rider@example.com',
    code: '123456',
  });
});
