import type { InputOf, RouteName } from '@/contract/routes';
import type { Workout } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';

type BodyOf<Name extends RouteName> = InputOf<Name> extends { body: infer Body } ? Body : unknown;

/** The routes that are safe to send twice, and so can wait for a connection. */
export type ActionRoute = {
  [Name in RouteName]: 'actionId' extends keyof BodyOf<Name> ? Name : never;
}[RouteName];

type Unstamped<Body> = Body extends unknown ? Omit<Body, 'actionId' | 'madeOn'> : never;

/** A route with its input, less what the sender adds to the body. */
export type Call<Name extends ActionRoute = ActionRoute> = {
  [Each in Name]: { route: Each; input: Omit<InputOf<Each>, 'body'> & { body: Unstamped<BodyOf<Each>> } };
}[Name];

export type Action<Name extends ActionRoute = ActionRoute> = Call<Name> & {
  /** A sentence that says what didn't happen if the server refuses. The server's reason follows it. */
  refusal: string;
  /** For a swap, what the workout becomes. The input only names that. */
  swappedIn?: Partial<Workout>;
  /** For a move, the day on which the saved calendar has the workout. */
  movedFrom?: LocalDate;
};

export interface Maker {
  riderId: string;
  /** The rider's date when they acted, by which the server judges the action. Version 1.0 didn't store it. */
  madeOn?: LocalDate;
}

export type QueuedAction<Name extends ActionRoute = ActionRoute> = Action<Name> &
  Maker & {
    /** The server applies an id once, however often it is sent. */
    actionId: string;
    /** Higher is later. */
    place: number;
  };
