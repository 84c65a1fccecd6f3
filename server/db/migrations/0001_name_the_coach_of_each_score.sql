-- A score's advice came from the coach who wrote its workout.
UPDATE "rides" SET "score" = "score" || jsonb_build_object(
	'lesson', NULL,
	'gaveOut', false,
	'testResult', NULL,
	'effortSec', NULL,
	'effortTargetPct', NULL,
	'effortWatts', NULL,
	'effortHr', NULL,
	'personaId', coalesce(
		(SELECT "plans"."persona_id" FROM "plans" JOIN "workouts" ON "plan_id" = "plans"."id" WHERE "workouts"."id" = "planned_workout_id"),
		(SELECT "persona_id" FROM "profiles" WHERE "profiles"."user_id" = "rides"."user_id")
	)
) WHERE "score" IS NOT NULL;
