export const LESSON_KINDS = [
  'tested',
  'started_too_hard',
  'stopped',
  'no_surge',
  'too_weak',
  'low_in_band',
  'short_warm_up',
  'too_short',
  'dropout',
  'faded',
  'effort_too_hard',
  'easy_too_hard',
  'high_heart_rate',
  'low_heart_rate',
  'too_long',
  'uneven',
  'hard_done',
  'long_done',
  'openers_done',
  'easy_done',
] as const;
export type LessonKind = (typeof LESSON_KINDS)[number];

/** The one thing most worth saying about a ride. Its texts are lower-case clauses, for a coach to make sentences of. */
export interface Lesson {
  kind: LessonKind;
  summary: string;
  /** What was measured. Any one will do, and the most telling comes first. */
  facts: string[];
  /** What to do next time, as a command. */
  fix: string;
}

/** A coach's lines for each lesson, in which `{fix}` stands for its command. */
export type Voice = Record<LessonKind, string[]> & {
  /** For efforts that fall short again, when asking for more would be no help. */
  stillTooWeak: string[];
  /** For a lesson whose own lines have all been heard. */
  spare: string[];
  /** Runs on from the fact, for when the spare lines have been heard too. */
  runOn: string;
};
