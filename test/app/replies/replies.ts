import type { CheckedInput } from '@/contract/route';
import type { ReplyOf, RouteName, routes } from '@/contract/routes';

/** A fixed reply, or a function of what the app sent. */
export type Reply<Name extends RouteName> =
  ReplyOf<Name> | ((input: CheckedInput<(typeof routes)[Name]>) => ReplyOf<Name>);

export type Replies = { [Name in RouteName]?: Reply<Name> };
