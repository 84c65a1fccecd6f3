import type { InputOf, RouteName } from '@/contract/routes';
import type { Workout } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';

/** The routes that are safe to send twice, and so can wait for a connection. */
export type ActionRoute = {
  [Name in RouteName]: InputOf<Name> extends { body: { actionId: string } } ? Name : never;
}[RouteName];

type Unstamped<Body> = Body extends unknown ? Omit<Body, 'actionId' | 'madeOn'> : never;

/** A route's input, less what the queue adds to its body. */
export type ActionInput<Name extends ActionRoute> = {
  [Part in keyof InputOf<Name>]: Part extends 'body' ? Unstamped<InputOf<Name>[Part]> : InputOf<Name>[Part];
};

export type Action<Name extends ActionRoute = ActionRoute> = {
  [Each in Name]: {
    route: Each;
    input: ActionInput<Each>;
    /** A sentence that says what didn't happen if the server refuses. The server's reason follows it. */
    refusal: string;
    /** For a swap, what the workout becomes. The input only names that. */
    swappedIn?: Partial<Workout>;
  };
}[Name];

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
