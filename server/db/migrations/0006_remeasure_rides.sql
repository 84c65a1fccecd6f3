-- Until the job has read their samples, stored rides keep the TSS basis that they have.
UPDATE "rides" SET "hr_sec" = "duration_sec" WHERE "avg_hr" IS NOT NULL;--> statement-breakpoint
UPDATE "ride_copies" SET "hr_sec" = "duration_sec" WHERE "avg_hr" IS NOT NULL;--> statement-breakpoint
-- The job ends by planning, which a rider behind the Paywall needs too. Its flags keep it to a lane, as `enqueue`'s do.
SELECT graphile_worker.add_job('remeasure', json_build_object('riderId', "user_id"), priority => 10,
  flags => ARRAY['main', 'main:' || "user_id"])
FROM "profiles";
