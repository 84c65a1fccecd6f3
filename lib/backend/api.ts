import { type Route, routeUrl } from '@/contract/route';
import { type InputOf, type ReplyOf, type RouteName, routes } from '@/contract/routes';
import { readDeviceCredential } from '@/lib/session/device-credential';
import { beginSession, endSession, useSession } from '@/lib/session/session';

import { ApiError, hasCode, messageOf } from './api-error';
import { type Carrier, exchange } from './exchange';
import { fetchReply } from './fetch-reply';

/** A route's input, which is left out where the route takes none. */
export type InputArgs<Name extends RouteName> = keyof InputOf<Name> extends never
  ? [input?: void]
  : [input: InputOf<Name>];

interface Input {
  params?: object;
  query?: object;
  body?: unknown;
}

/** Shared by all the calls that a launch starts at once. */
let renewal: Promise<void> | null = null;

export async function redeemDeviceCredential(): Promise<ReplyOf<'renewSession'>> {
  return api('renewSession', { body: { deviceCredential: await readDeviceCredential() } });
}

async function renewSession(riderId: string): Promise<void> {
  const session = await redeemDeviceCredential();
  if (useSession.getState().riderId === riderId) await beginSession(session);
}

/** Refuses to let a call made for one rider go out as another. */
async function tokenOf(riderId: string | null): Promise<string> {
  if (riderId && !useSession.getState().token) {
    renewal ??= renewSession(riderId).finally(() => (renewal = null));
    await renewal;
  }
  const session = useSession.getState();
  if (!session.token || session.riderId !== riderId)
    throw new ApiError('signed_out', 'Please sign in again.');
  return session.token;
}

/** Calls a route as the signed-in rider, and signs them out when the server no longer knows them. */
export async function callRoute<Reply>(
  route: Route,
  input: Input | void,
  carry: Carrier<Reply>,
): Promise<Reply> {
  const { body, ...address } = input ?? {};
  const outgoing = { method: route.method, path: routeUrl(route, address), body };
  if (route.access === 'public') return exchange(outgoing, carry);

  const { riderId } = useSession.getState();
  try {
    return await exchange({ ...outgoing, token: await tokenOf(riderId) }, carry);
  } catch (error) {
    const isStillSignedIn = riderId !== null && useSession.getState().riderId === riderId;
    if (isStillSignedIn && hasCode(error, 'signed_out')) await endSession({ reason: messageOf(error) });
    throw error;
  }
}

export function api<Name extends RouteName>(name: Name, ...[input]: InputArgs<Name>): Promise<ReplyOf<Name>> {
  return callRoute(routes[name], input as Input | void, fetchReply) as Promise<ReplyOf<Name>>;
}
