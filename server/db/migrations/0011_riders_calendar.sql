-- Workouts gain a structure, a zone and a level. The rider's choices and time off become facts in plan_changes, each
-- on the entry that already tells of it, and the coach's next weeks become the planner's draft.
ALTER TABLE "plans" ADD COLUMN "model_draft" jsonb, ADD COLUMN "coach" text;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "recipe" jsonb, ADD COLUMN "structure" jsonb, ADD COLUMN "zone" text,
  ADD COLUMN "difficulty" double precision, ADD COLUMN "level" double precision, ADD COLUMN "purpose" text,
  ADD COLUMN "is_eased" boolean, ADD COLUMN "progression" text, ADD COLUMN "carbs_g" integer,
  ADD COLUMN "persona_id" text, ADD COLUMN "choices" jsonb, ADD COLUMN "original" jsonb,
  ADD COLUMN "fingerprint" text;--> statement-breakpoint
ALTER TABLE "retired_workouts" ADD COLUMN "date" date;--> statement-breakpoint
ALTER TABLE "workout_actions" RENAME COLUMN "warnings" TO "result";--> statement-breakpoint
ALTER TABLE "adaptations" ADD COLUMN "outlook" jsonb;--> statement-breakpoint
ALTER TABLE "plan_changes" RENAME COLUMN "cause" TO "worded_cause";--> statement-breakpoint
ALTER TABLE "plan_changes" ADD COLUMN "cause" jsonb, ADD COLUMN "words" jsonb,
  ADD COLUMN "effects" jsonb NOT NULL DEFAULT '[]', ADD COLUMN "warnings" jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN "make_up" text, ADD COLUMN "last_day" date,
  ADD COLUMN "is_superseded" boolean NOT NULL DEFAULT false;--> statement-breakpoint

CREATE FUNCTION pg_temp.midpoint(step jsonb) RETURNS float8 LANGUAGE sql IMMUTABLE AS
  $$ SELECT ((step ->> 'lowPct')::float8 + (step ->> 'highPct')::float8) / 2 $$;--> statement-breakpoint

CREATE FUNCTION pg_temp.with_roles(steps jsonb, family text) RETURNS jsonb LANGUAGE sql IMMUTABLE AS $$
  SELECT jsonb_agg(step || jsonb_strip_nulls(jsonb_build_object(
    'role', CASE
      WHEN pct > 75 AND family <> 'group_ride' THEN 'effort'
      WHEN jsonb_array_length(steps) < 3 THEN 'steady'
      WHEN place = 1 THEN 'warm_up'
      WHEN place = jsonb_array_length(steps) THEN 'cool_down'
      WHEN pct <= 55 THEN 'recovery'
      ELSE 'steady' END,
    'allOutSec', CASE WHEN pct > 150 THEN step -> 'sec' END,
    'label', CASE
      WHEN pct <= 75 THEN NULL
      WHEN family = 'test' THEN 'Test effort'
      WHEN family = 'over_unders' THEN CASE WHEN pct > 100 THEN 'Over' ELSE 'Under' END
      WHEN family = 'climbing' THEN CASE WHEN (step ->> 'sec')::int > 60 THEN 'Climb' ELSE 'Over the top' END END
  )) ORDER BY place)
  FROM jsonb_array_elements(steps) WITH ORDINALITY AS each(step, place), pg_temp.midpoint(step) AS pct
$$;--> statement-breakpoint

-- From each effort, takes the repeat of up to three steps, with or without a rest, that covers the most.
CREATE FUNCTION pg_temp.with_repeats(steps jsonb) RETURNS jsonb LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  list jsonb[] := ARRAY(SELECT jsonb_array_elements(steps));
  parts jsonb := '[]'; part jsonb; place int := 1; covered int; times int; lap jsonb[]; next int;
BEGIN
  WHILE place <= cardinality(list) LOOP
    part := list[place];
    covered := 1;
    FOR size IN 1..3 LOOP FOR rests IN 0..1 LOOP
      CONTINUE WHEN list[place] ->> 'role' <> 'effort' OR (rests = 1 AND list[place + size] ->> 'role' = 'effort');
      lap := list[place + size : place + size + rests - 1] || list[place : place + size - 1];
      times := 1;
      next := place + size;
      WHILE list[next : next + size + rests - 1] = lap LOOP
        times := times + 1;
        next := next + size + rests;
      END LOOP;
      CONTINUE WHEN times = 1 OR next - place <= covered;
      covered := next - place;
      part := jsonb_strip_nulls(jsonb_build_object(
        'times', times, 'parts', list[place : place + size - 1], 'rest', CASE WHEN rests = 1 THEN lap[1] END));
    END LOOP; END LOOP;
    parts := parts || jsonb_build_array(part);
    place := place + covered;
  END LOOP;
  RETURN parts;
END $$;--> statement-breakpoint

CREATE FUNCTION pg_temp.strain(steps jsonb, reference float8, tau float8) RETURNS float8 LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE step jsonb; demand float8; gap_left float8; strain float8 := 0; total float8 := 0;
BEGIN
  FOR step IN SELECT jsonb_array_elements(steps) LOOP
    demand := CASE WHEN step ->> 'role' = 'effort' THEN (pg_temp.midpoint(step) / reference) ^ 4 ELSE 0 END;
    gap_left := (1 - 1 / tau) ^ (step ->> 'sec')::int;
    total := total + demand * (demand * (step ->> 'sec')::int + (strain - demand) * (tau - 1) * (1 - gap_left));
    strain := demand + (strain - demand) * gap_left;
  END LOOP;
  RETURN total / 60;
END $$;--> statement-breakpoint

UPDATE workouts SET steps = pg_temp.with_roles(steps, family), persona_id = plans.persona_id, carbs_g = 0,
  choices = '[]', fingerprint = '', purpose = nullif(family, 'group_ride'),
  is_eased = is_riders_choice AND moved_from IS NULL,
  zone = CASE
    WHEN family IN ('tempo', 'sweet_spot') THEN 'sweet_spot'
    WHEN family IN ('threshold', 'over_unders', 'climbing', 'race_simulation', 'test') THEN 'threshold'
    WHEN family IN ('vo2_long', 'vo2_short') THEN 'vo2_max'
    WHEN family = 'anaerobic' THEN 'anaerobic'
    WHEN family = 'sprints' THEN 'sprint'
    ELSE 'endurance' END
FROM plans WHERE plans.id = plan_id;--> statement-breakpoint
UPDATE workouts SET structure = worked.structure, difficulty = worked.difficulty,
  level = round(least(10, greatest(1, 1 + 9 * ln(greatest(worked.difficulty, 0.01) / level_1) / ln(level_10 / level_1)))::numeric, 1),
  recipe = jsonb_build_object('family', family, 'minutes', ceil(planned_sec / 60.0),
    'written', jsonb_build_object('title', title, 'structure', worked.structure))
FROM (
  SELECT id, level_1, level_10, pg_temp.with_repeats(steps) AS structure, CASE zone
    WHEN 'endurance' THEN planned_tss
    WHEN 'sprint' THEN jsonb_array_length(jsonb_path_query_array(steps, '$[*].allOutSec'))
    ELSE pg_temp.strain(steps, reference, tau) END AS difficulty
  FROM workouts JOIN (VALUES
    ('endurance', 0, 0, 20, 300), ('sprint', 0, 0, 3, 12),
    ('sweet_spot', 90, 1200, 2.684, 96.073), ('threshold', 100, 600, 3.077, 43.523),
    ('vo2_max', 115, 180, 1.349, 17.368), ('anaerobic', 130, 90, 0.362, 6.344)
  ) AS zones(zone, reference, tau, level_1, level_10) USING (zone)
) AS worked WHERE worked.id = workouts.id;--> statement-breakpoint

UPDATE plans SET model_draft = '[]', coach = CASE
  WHEN model_wrote_through IS NOT NULL OR status IN ('generating', 'failed') THEN 'model' ELSE 'built_in' END;--> statement-breakpoint
UPDATE workout_actions SET result = jsonb_build_object('changeId', NULL, 'warnings', result, 'effects', '[]'::jsonb,
  'week', '{"beforeSec": 0, "afterSec": 0}'::jsonb);--> statement-breakpoint

CREATE TEMPORARY TABLE reversible ON COMMIT DROP AS
  SELECT id, user_id, reversal FROM plan_changes WHERE reversal IS NOT NULL AND NOT is_undone;--> statement-breakpoint
UPDATE plan_changes SET cause = '{"kind": "worded"}', last_day = made_on, undo_until = NULL,
  words = jsonb_build_object('madeBy', made_by, 'title', title, 'cause', worded_cause, 'before', before, 'after', after);--> statement-breakpoint
DROP INDEX "plan_changes_open_index";--> statement-breakpoint
ALTER TABLE "plan_changes" DROP COLUMN "made_by", DROP COLUMN "title", DROP COLUMN "worded_cause",
  DROP COLUMN "before", DROP COLUMN "after", DROP COLUMN "reversal";--> statement-breakpoint

CREATE TEMPORARY TABLE riders ON COMMIT DROP AS
  SELECT user_id, (day_starts_at + interval '12 hours')::date - 1 AS since, memory FROM adaptations;--> statement-breakpoint

-- Gives a fact to the latest entry whose title tells of it, or else to a new one.
CREATE FUNCTION pg_temp.state_fact(rider uuid, fact jsonb, title_pattern text, after_pattern text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE plan_changes SET cause = fact, last_day = NULL WHERE id = (
    SELECT id FROM plan_changes
    WHERE user_id = rider AND cause ->> 'kind' = 'worded' AND NOT is_undone AND words ->> 'madeBy' = 'rider'
      AND words ->> 'title' ~ title_pattern AND words ->> 'after' ~ after_pattern
    ORDER BY position DESC LIMIT 1);
  IF NOT FOUND THEN
    INSERT INTO plan_changes (user_id, made_on, cause, is_undone)
    SELECT rider, since, fact, false FROM riders WHERE user_id = rider;
  END IF;
END $$;--> statement-breakpoint

SELECT pg_temp.state_fact(user_id,
  jsonb_build_object('kind', 'time_off', 'timeOffId', id, 'reason', kind, 'from', "from", 'to', "to"),
  CASE kind WHEN 'ill' THEN '^Unwell' ELSE '^Away' END || ' (on|from) ' || to_char("from", 'Dy FMDD Mon'), '')
FROM (SELECT * FROM time_off ORDER BY "from" DESC) AS booked;--> statement-breakpoint

UPDATE workouts SET original = jsonb_build_object('id', id, 'recipe', recipe, 'purpose', purpose, 'isKey', is_key,
  'isEased', is_eased, 'makeUpFor', make_up_for,
  'date', CASE WHEN make_up_for IS NULL THEN coalesce(moved_from, date) ELSE date END,
  'movedFrom', CASE WHEN make_up_for IS NOT NULL THEN moved_from END)
FROM riders WHERE riders.user_id = workouts.user_id AND greatest(date, moved_from) >= since
  AND (is_riders_choice OR is_skipped OR is_done_by_hand);--> statement-breakpoint
SELECT pg_temp.state_fact(user_id,
  jsonb_build_object('original', original, 'title', title, 'date', date) || fact, title_pattern, '^' || to_char(date, 'Dy FMDD Mon'))
FROM workouts, LATERAL (VALUES
  (original ->> 'date' <> date::text, jsonb_build_object('kind', 'move', 'date', original -> 'date', 'to', date), ' moved to '),
  (original ->> 'date' = date::text AND is_riders_choice, jsonb_build_object('kind', 'swap', 'recipe', recipe), ' (swapped for|refitted to|moved to) '),
  (is_skipped, jsonb_build_object('kind', 'skip', 'reason', skip_reason, 'isTired', false), ' skipped$'),
  (is_done_by_hand, '{"kind": "complete"}', ' marked as done$')
) AS choice(holds, fact, title_pattern)
WHERE original IS NOT NULL AND holds;--> statement-breakpoint

UPDATE plan_changes SET cause = jsonb_build_object('kind', 'missed', 'workoutId', lost.id, 'title', lost.title, 'date', lost.date)
FROM workouts AS lost JOIN riders USING (user_id)
WHERE lost.user_id = plan_changes.user_id AND lost.status = 'missed' AND lost.is_key AND lost.date >= since - 7
  AND words ->> 'madeBy' = 'coach' AND made_on > lost.date
  AND starts_with(words ->> 'before', to_char(lost.date, 'Dy FMDD Mon') || ': ' || lost.title);--> statement-breakpoint
UPDATE plan_changes SET last_day = NULL, cause = jsonb_build_object('kind', 'targets', 'scores', '[]'::jsonb,
  'ratio', (memory ->> 'factor')::float8 / (reversal ->> 'before')::float8,
  'before', jsonb_build_object('ftpW', NULL, 'thresholdHr', NULL, 'maxHr', NULL, 'factor', reversal -> 'before'))
FROM reversible JOIN riders USING (user_id)
WHERE reversible.id = plan_changes.id AND reversal ->> 'kind' = 'factor';--> statement-breakpoint

UPDATE adaptations SET day_ends_at = day_starts_at, memory = jsonb_build_object(
  'firstDay', (SELECT min(start) FROM plans WHERE plans.user_id = riders.user_id),
  'plannedOn', NULL,
  'draft', (SELECT coalesce(jsonb_agg(jsonb_build_object('date', date, 'slot', make_up_for, 'recipe', recipe)), '[]') FROM workouts
    WHERE workouts.user_id = riders.user_id AND date BETWEEN since AND since + 22 - extract(isodow FROM since + 1)::int
      AND original IS NULL AND family <> 'group_ride'),
  'kept', '[]'::jsonb, 'shown', '[]'::jsonb, 'statedSinceKept', '[]'::jsonb, 'legs', '{}'::jsonb,
  'baseFactor', coalesce((SELECT reversal -> 'before' FROM reversible
    WHERE reversible.user_id = riders.user_id AND reversal ->> 'kind' = 'factor' LIMIT 1), riders.memory -> 'factor'),
  'spentMs', (SELECT coalesce(jsonb_agg(extract(epoch FROM start_at) * 1000), '[]') FROM rides
    WHERE rides.user_id = riders.user_id AND local_date >= since - 14
      AND start_at < to_timestamp((riders.memory ->> 'spentUntilMs')::float8 / 1000)),
  'answeredOn', jsonb_build_object('lower_targets', to_timestamp((riders.memory ->> 'declinedUntilMs')::float8 / 1000)::date))
FROM riders WHERE riders.user_id = adaptations.user_id;--> statement-breakpoint

-- The first replan rewrites the later weeks, and no change goes unexplained.
INSERT INTO plan_changes (user_id, made_on, last_day, cause, words, is_undone)
SELECT user_id, since + 1, since + 1, '{"kind": "worded"}', jsonb_build_object(
  'madeBy', 'coach', 'title', 'Plan updated', 'before', '', 'after', '',
  'cause', 'A new version of your coach has checked the next two weeks and rewritten the later ones. Your own changes stay.'), false
FROM riders JOIN plans USING (user_id) WHERE status = 'active' AND "end" > since;--> statement-breakpoint

ALTER TABLE "adaptations" DROP COLUMN "offers", DROP COLUMN "progress";--> statement-breakpoint
ALTER TABLE "plans" DROP COLUMN "trade_offs", ALTER COLUMN "model_draft" SET NOT NULL, ALTER COLUMN "coach" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "workouts" DROP COLUMN "is_riders_choice", DROP COLUMN "is_make_up_decided",
  ALTER COLUMN "recipe" SET NOT NULL, ALTER COLUMN "structure" SET NOT NULL, ALTER COLUMN "zone" SET NOT NULL,
  ALTER COLUMN "difficulty" SET NOT NULL, ALTER COLUMN "level" SET NOT NULL, ALTER COLUMN "is_eased" SET NOT NULL,
  ALTER COLUMN "carbs_g" SET NOT NULL, ALTER COLUMN "persona_id" SET NOT NULL, ALTER COLUMN "choices" SET NOT NULL,
  ALTER COLUMN "fingerprint" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "plan_changes" ALTER COLUMN "cause" SET NOT NULL, ALTER COLUMN "effects" DROP DEFAULT,
  ALTER COLUMN "warnings" DROP DEFAULT, ALTER COLUMN "is_superseded" DROP DEFAULT;--> statement-breakpoint
CREATE INDEX "plan_changes_user_id_last_day_index" ON "plan_changes" USING btree ("user_id","last_day");--> statement-breakpoint
DROP FUNCTION pg_temp.midpoint, pg_temp.with_roles, pg_temp.with_repeats, pg_temp.strain, pg_temp.state_fact;
