import { screen } from '@testing-library/react-native';

import { Backend } from '@/test/app/backend';
import { storedOnDevice } from '@/test/app/device-storage';
import { fillIn, press, see } from '@/test/app/gestures';
import { passTime, renderApp, restartApp } from '@/test/app/render-app';
import { bareFeatures } from '@/test/builders/account';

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

test('a second tap where Send code was asks for no new code, until a minute has passed', async () => {
  const { backend } = await renderApp('/forgot-password', { signIn: false });
  await fillIn('Email', 'rider@example.com');
  await press('Send code');
  await press(/Send a new code/);
  expect(backend.calls('requestResetCode')).toHaveLength(1);

  await passTime(60_000);
  await press('Send a new code');
  expect(backend.calls('requestResetCode')).toHaveLength(2);
});

test("a server with no mail promises none, and takes its operator's code", async () => {
  const backend = new Backend({ getFeatures: bareFeatures({ contact: 'club@example.com' }) });
  await renderApp('/forgot-password', { backend, signIn: false });
  await see(/Ask .*club@example.com.* for a 6-digit code/);
  expect(screen.queryByText('Send code')).toBeNull();
  await fillIn('Email', 'rider@example.com');
  await press('I have a code');
  await fillIn('Code', '123456');
  await fillIn('New password', 'a new password');
  await press('Save and sign in');

  await findTabs();
  expect(backend.calls('requestResetCode')).toEqual([]);
});

test('a device that the server signs out is told why', async () => {
  const backend = new Backend();
  backend.fail('renewSession', 'signed_out', 'Your password was changed on another device.');
  await renderApp('/', { backend });
  await see('You were signed out', 'Your password was changed on another device.');
});
