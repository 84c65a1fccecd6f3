import assert from 'node:assert/strict';

import type { FastifyInstance } from 'fastify';

import { type Route, routeUrl } from '@/contract/route';
import { type InputOf, type ReplyOf, type RouteName, routes } from '@/contract/routes';

interface LooseInput {
  params?: object;
  query?: object;
  /** JSON, or a FormData for a multipart route. */
  body?: object;
}

export function apiClient(api: FastifyInstance, token?: string) {
  /** The raw response, whatever its status. */
  function send(name: RouteName, input: LooseInput = {}) {
    const route: Route = routes[name];
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    return api.inject({ method: route.method, url: routeUrl(route, input), headers, payload: input.body });
  }

  /** The reply, which must hold exactly what the contract says. A refusal rejects with its `status`, `code` and `message`. */
  async function call<Name extends RouteName>(
    name: Name,
    input?: InputOf<Name> & LooseInput,
  ): Promise<ReplyOf<Name>> {
    const response = await send(name, input);
    if (response.statusCode >= 400)
      throw Object.assign(new Error(), response.json(), { status: response.statusCode });

    const { reply }: Route = routes[name];
    if (typeof reply !== 'object') return undefined as ReplyOf<Name>;
    assert.deepEqual(response.json(), reply.parse(response.json()));
    return response.json();
  }

  return { send, call };
}
