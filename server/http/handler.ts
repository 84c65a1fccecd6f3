import type { Readable } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';

import type { CheckedInput, Route, RouteReply, Routes } from '@/contract/route';

import type { Caller, OnboardedCaller } from '../auth/caller';
import type { ServerContext } from '../context';

export interface Download {
  /** Goes into a header as it is, so it holds only ASCII letters, digits, dots, dashes and underscores. */
  name: string;
  type: string;
  body: Uint8Array | string | Readable;
}

export interface Exchange {
  ctx: ServerContext;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface CallerByAccess {
  public: null;
  account: Caller;
  rider: OnboardedCaller;
  subscriber: OnboardedCaller;
}

export type Call<R extends Route> = Exchange & CheckedInput<R> & { rider: CallerByAccess[R['access']] };

export type Handlers<Group extends Routes> = {
  [Name in keyof Group]: (
    call: Call<Group[Name]>,
  ) => Promise<Group[Name]['reply'] extends 'file' ? Download : RouteReply<Group[Name]>>;
};
