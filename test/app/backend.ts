import { z } from 'zod';

import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@/contract/errors';
import type { Route } from '@/contract/route';
import { type RouteName, routes } from '@/contract/routes';

import { accountReplies } from './replies/account';
import { connectionReplies } from './replies/connections';
import { eventReplies } from './replies/events';
import { progressReplies } from './replies/progress';
import type { Replies, Reply } from './replies/replies';
import { rideReplies } from './replies/rides';
import { trainingReplies } from './replies/training';

type Target = RouteName | 'all';
type Input = Partial<Record<'params' | 'query' | 'body', unknown>>;

const refusal = (error: ErrorReply) => Response.json(error, { status: ERROR_STATUS[error.code] });

function findRoute(method: string, path: string) {
  for (const [name, route] of Object.entries<Route>(routes)) {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
    if (match && route.method === method)
      return { name: name as RouteName, route, params: { ...match.groups } };
  }
  throw new Error(`The contract has no route ${method} ${path}.`);
}

function checkInput(route: Route, sent: Input) {
  const schemas = {
    params: route.params,
    query: route.query,
    body: route.body === 'multipart' ? z.any() : route.body,
  };
  return z.object(Object.fromEntries(Object.entries(schemas).filter(([, schema]) => schema))).safeParse(sent);
}

function wait(ms: number, signal?: AbortSignal | null) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, ms);
    signal?.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/** The contract's routes in memory. It checks input as the server does, and holds no training rules. */
export class Backend {
  private readonly replies: Replies;
  private readonly delays = new Map<Target, number>();
  private readonly failures = new Map<Target, ErrorReply>();
  private readonly received: { name: RouteName; input: Input }[] = [];
  private isReachable = true;

  constructor(replies: Replies = {}) {
    this.replies = {
      ...accountReplies(),
      ...trainingReplies(),
      ...rideReplies(),
      ...progressReplies(),
      ...connectionReplies(),
      ...eventReplies(),
      ...replies,
    };
  }

  answer<Name extends RouteName>(name: Name, reply: Reply<Name>) {
    Object.assign(this.replies, { [name]: reply });
  }

  delay(target: Target, ms: number) {
    this.delays.set(target, ms);
  }

  /** `fail('all', 'signed_out')` answers everything with 401. */
  fail(target: Target, code: ErrorCode = 'server_fault', message = 'The server had a fault.') {
    this.failures.set(target, { code, message });
  }

  goOffline() {
    this.isReachable = false;
  }

  /** Ends every delay, failure and outage. */
  recover() {
    this.isReachable = true;
    this.delays.clear();
    this.failures.clear();
  }

  /** The checked input of each call that reached a route, oldest first. */
  calls(name: RouteName) {
    return this.received.filter((call) => call.name === name).map((call) => call.input);
  }

  fetch = async (url: string, { method = 'GET', headers, body, signal }: RequestInit = {}) => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const { pathname, searchParams } = new URL(url, 'http://backend.test');
    const { name, route, params } = findRoute(method, pathname);
    if (route.access !== 'public' && !new Headers(headers).has('Authorization')) {
      return refusal({ code: 'signed_out', message: 'Please sign in.' });
    }

    const query = Object.fromEntries(searchParams);
    const input = checkInput(route, {
      params,
      query,
      body: typeof body === 'string' ? JSON.parse(body) : body,
    });
    if (!input.success) return refusal({ code: 'invalid_input', message: input.error.issues[0].message });
    this.received.push({ name, input: input.data });

    const delay = this.delays.get(name) ?? this.delays.get('all');
    if (delay) await wait(delay, signal);
    const failure = this.failures.get(name) ?? this.failures.get('all');
    return failure ? refusal(failure) : this.respond(name, route, input.data);
  };

  private respond(name: RouteName, route: Route, input: Input) {
    const given: unknown = this.replies[name];
    const reply = typeof given === 'function' ? given(input) : given;
    if (!route.reply) return new Response(null, { status: 204 });
    if (route.reply === 'file') return new Response(name);
    return reply
      ? Response.json(reply)
      : refusal({ code: 'not_found', message: `No reply is set for ${name}.` });
  }
}
