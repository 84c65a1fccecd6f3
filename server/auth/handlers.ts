import type { CookieSerializeOptions } from '@fastify/cookie';
import { secondsInDay } from 'date-fns/constants';

import type { authRoutes, Session } from '@/contract/auth';

import type { ServerContext } from '../context';
import type { Exchange, Handlers } from '../http/handler';
import { requestResetCode, resetPassword } from './password-reset';
import { logIn, signUp } from './passwords';
import { DEVICE_IDLE_DAYS, type IssuedSession, renewSession, signOutDevice } from './sessions';
import { addressOf, spendTry } from './throttle';

const DEVICE_COOKIE = 'pacewright_device';

function cookieOptions({ settings }: ServerContext): CookieSerializeOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.PUBLIC_URL.startsWith('https:'),
    path: '/auth',
  };
}

/** A browser's scripts never see the device credential. */
function handOver({ ctx, reply }: Exchange, session: IssuedSession, isBrowser: boolean): Session {
  if (!isBrowser) return session;
  reply.setCookie(DEVICE_COOKIE, session.deviceCredential, {
    ...cookieOptions(ctx),
    maxAge: DEVICE_IDLE_DAYS * secondsInDay,
  });
  return { ...session, deviceCredential: null };
}

function throttleAddress({ ctx, request }: Exchange): Promise<unknown> {
  const allowance = { name: 'address', tries: ctx.settings.AUTH_REQUESTS_PER_HOUR, perSec: 3600 };
  return spendTry(ctx, allowance, addressOf(request));
}

function entrance<Body>(
  enter: (ctx: ServerContext, body: Body, address: string) => Promise<IssuedSession>,
): (call: Exchange & { body: Body & { client: string } }) => Promise<Session> {
  return async (call) => {
    await throttleAddress(call);
    const session = await enter(call.ctx, call.body, addressOf(call.request));
    return handOver(call, session, call.body.client === 'browser');
  };
}

export const authHandlers: Handlers<typeof authRoutes> = {
  signUp: entrance(signUp),
  logIn: entrance(logIn),
  resetPassword: entrance(resetPassword),

  async requestResetCode(call) {
    await throttleAddress(call);
    await requestResetCode(call.ctx, call.body.email);
  },

  async renewSession(call) {
    const { ctx, body, request } = call;
    const session = await renewSession(ctx.db, body.deviceCredential ?? request.cookies[DEVICE_COOKIE] ?? '');
    return handOver(call, session, !body.deviceCredential);
  },

  async logOut({ ctx, rider, reply }) {
    await signOutDevice(ctx.db, rider.deviceId);
    reply.clearCookie(DEVICE_COOKIE, cookieOptions(ctx));
  },
};
