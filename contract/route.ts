import type { z } from 'zod';

/**
 * Who may call a route. Each level includes the one before:
 * anyone, someone signed in, a rider who has finished onboarding, a rider whose trial or subscription holds.
 */
export type Access = 'public' | 'account' | 'rider' | 'subscriber';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  /** 'multipart' takes one or more parts named `file`. */
  body?: z.ZodType | 'multipart';
  /** 'file' is a download. With no reply, success is 204. */
  reply?: z.ZodType | 'file';
  /**
   * For a rider's GET whose reply depends only on what is written under their lock, their date and their
   * subscription. It carries an ETag, and answers If-None-Match with 304 while none of those has changed.
   */
  followsRevision?: true;
}

export type Routes = Record<string, Route>;

type Part = 'params' | 'query' | 'body';
type PartsOf<R extends Route> = { [P in Part]: R[P] extends z.ZodType ? P : never }[Part];

/** What a caller sends. */
export type RouteInput<R extends Route> = { [P in PartsOf<R>]: z.input<R[P]> };
/** The same, once the server has checked it. */
export type CheckedInput<R extends Route> = { [P in PartsOf<R>]: z.output<R[P]> };
export type RouteReply<R extends Route> = R['reply'] extends z.ZodType ? z.output<R['reply']> : void;

/** The route's path with its parameters and query filled in. */
export function routeUrl(
  route: Route,
  { params = {}, query = {} }: { params?: object; query?: object },
): string {
  const values = new Map(Object.entries(params));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(values.get(name)));
  const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value != null)).toString();
  return search ? `${path}?${search}` : path;
}
