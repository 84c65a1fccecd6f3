import { type LocalDate, weekdayOf } from './calendar';

export const LEVELS = ['beginner', 'intermediate', 'advanced', 'competitive'] as const;
export const PERSONA_IDS = ['data', 'polarized', 'motivational'] as const;
export const FOCUSES = ['ftp', 'climbing', 'endurance', 'sprint'] as const;
export const EVENT_TYPES = ['gran_fondo', 'sportive', 'race'] as const;
export const RACE_FORMATS = ['road', 'criterium', 'time_trial', 'hill_climb'] as const;
export const TIME_OFF_KINDS = ['ill', 'away'] as const;
export const UNITS = ['metric', 'imperial'] as const;

export type Level = (typeof LEVELS)[number];
export type PersonaId = (typeof PERSONA_IDS)[number];
export type Focus = (typeof FOCUSES)[number];
export type EventType = (typeof EVENT_TYPES)[number];
export type RaceFormat = (typeof RACE_FORMATS)[number];
export type TimeOffKind = (typeof TIME_OFF_KINDS)[number];
export type Units = (typeof UNITS)[number];

export type Goal =
  | { kind: 'focus'; focus: Focus }
  | {
      kind: 'event';
      eventName: string;
      eventDate: LocalDate;
      eventType: EventType;
      distanceM?: number | null;
      climbM?: number | null;
      raceFormat?: RaceFormat | null;
    };

/** An event as the planner sees it. A weekly series is one of these for each of its days. */
export interface SeasonEvent {
  name: string;
  date: LocalDate;
  priority: 'A' | 'B' | 'C';
  type: EventType;
  raceFormat: RaceFormat | null;
  /** Null for an event of unknown size. */
  movingSec: number | null;
  /** The expected load, or one typical of its kind where the size is unknown. */
  tss: number;
  /** Grams, or 0 where none are needed or the size is unknown. */
  carbsPerHour: number;
  /** How long each of the course's climbs should take. */
  climbsSec: number[];
}

/** One training day. A weekday with no entry is a day off. */
export interface DayAvailability {
  /** 0 is Sunday. */
  weekday: number;
  minutes: number;
  isGroupRide: boolean;
}

export interface Thresholds {
  ftpW: number | null;
  /** Beats per minute, as is `maxHr`. */
  thresholdHr: number | null;
  maxHr: number | null;
}

/** Both ends are included. */
export interface TimeOff {
  kind: TimeOffKind;
  from: LocalDate;
  to: LocalDate;
}

export function trainingDayOn(availability: DayAvailability[], date: LocalDate): DayAvailability | undefined {
  const weekday = weekdayOf(date);
  return availability.find((day) => day.weekday === weekday);
}

/** Illness outranks a trip. */
export function timeOffOn<Entry extends TimeOff>(timeOff: Entry[], date: LocalDate): Entry | undefined {
  const covering = timeOff.filter(({ from, to }) => from <= date && date <= to);
  return covering.find(({ kind }) => kind === 'ill') ?? covering.at(0);
}

/** What a rider may enter. Both ends are allowed. */
export const RANGES = {
  weightKg: { min: 30, max: 250 },
  ftpW: { min: 40, max: 600 },
  thresholdHr: { min: 90, max: 220 },
  maxHr: { min: 100, max: 230 },
  dayMinutes: { min: 30, max: 480 },
  workoutMinutes: { min: 20, max: 480 },
  eventDaysAhead: { min: 28, max: 364 },
} as const;
