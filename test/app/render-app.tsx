import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { renderRouter } from 'expo-router/testing-library';

import { type DeviceServices, ServicesContext } from '@/lib/services';
import { beginSession, useSession } from '@/lib/session/session';
import { aSession } from '@/test/builders/account';

import { Backend } from './backend';
import { uploadThroughFetch } from './phone-files';

interface AppOptions extends Partial<DeviceServices> {
  backend?: Backend;
  /** False leaves the device as it is: new, or as an earlier launch left it. */
  signIn?: boolean;
}

export function connectTo(backend: Backend) {
  Object.assign(globalThis, { fetch: backend.fetch });
  File.prototype.upload = uploadThroughFetch;
  return backend;
}

/** Moves the app's clock on, and lets everything that was due happen. */
export function passTime(ms: number) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Launches the whole app at `path`, with its real routes, against the in-memory backend. */
export async function renderApp(path: string, options: AppOptions = {}) {
  const { backend = new Backend(), signIn = true, ...given } = options;
  const services = { billing: null, push: null, bluetooth: null, ...given };
  connectTo(backend);
  if (signIn) await beginSession(aSession());
  useSession.setState(useSession.getInitialState());
  onlineManager.setOnline(true);

  const { getPathname } = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await passTime(0);
  return { backend, getPathname };
}

/** Closes the app and launches it again with what the device has stored. */
export async function restartApp(path: string, options: AppOptions = {}) {
  await passTime(1000);
  screen.unmount();
  return renderApp(path, { ...options, signIn: false });
}
