CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_hash" text NOT NULL,
	"push_token" text,
	"push_platform" text,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "devices_credential_hash_unique" UNIQUE("credential_hash"),
	CONSTRAINT "devices_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"tries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "import_chunks" (
	"user_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"start" bigint NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "import_chunks_import_id_start_pk" PRIMARY KEY("import_id","start")
);
--> statement-breakpoint
CREATE TABLE "imported_files" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "imported_files_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"name" text NOT NULL,
	"outcome" text NOT NULL,
	"ride_id" uuid,
	"reason" text
);
--> statement-breakpoint
CREATE TABLE "pending_files" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pending_files_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"name" text NOT NULL,
	"start" bigint NOT NULL,
	"end" bigint NOT NULL,
	"unpacked_bytes" bigint NOT NULL,
	"packing" text NOT NULL,
	"is_archive" boolean NOT NULL,
	"depth" integer NOT NULL,
	"listing" jsonb,
	"share" double precision NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ride_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"active_at" timestamp with time zone DEFAULT now() NOT NULL,
	"stored_bytes" bigint DEFAULT 0 NOT NULL,
	"entries" integer DEFAULT 0 NOT NULL,
	"unpacked_bytes" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "adaptations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"memory" jsonb NOT NULL,
	"offers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"progress" jsonb,
	"day_starts_at" timestamp with time zone NOT NULL,
	"day_ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"goal" jsonb NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "plan_changes_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"made_on" date NOT NULL,
	"made_by" text NOT NULL,
	"title" text NOT NULL,
	"cause" text NOT NULL,
	"before" text NOT NULL,
	"after" text NOT NULL,
	"reversal" jsonb,
	"undo_until" date,
	"is_undone" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"goal_id" uuid NOT NULL,
	"persona_id" text NOT NULL,
	"version" integer NOT NULL,
	"status" text NOT NULL,
	"failure" text,
	"start" date NOT NULL,
	"goal_start" date NOT NULL,
	"end" date NOT NULL,
	"outline" jsonb NOT NULL,
	"trade_offs" jsonb NOT NULL,
	"assumed" jsonb NOT NULL,
	"model_wrote_through" date,
	"requested_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "retired_workouts" (
	"user_id" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	CONSTRAINT "retired_workouts_user_id_workout_id_pk" PRIMARY KEY("user_id","workout_id")
);
--> statement-breakpoint
CREATE TABLE "time_off" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workout_actions" (
	"user_id" uuid NOT NULL,
	"action_id" uuid NOT NULL,
	"warnings" jsonb NOT NULL,
	CONSTRAINT "workout_actions_user_id_action_id_pk" PRIMARY KEY("user_id","action_id")
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"date" date NOT NULL,
	"title" text NOT NULL,
	"family" text NOT NULL,
	"steps" jsonb NOT NULL,
	"calibration" jsonb NOT NULL,
	"intervals" jsonb NOT NULL,
	"planned_tss" integer NOT NULL,
	"planned_sec" integer NOT NULL,
	"note_template" text NOT NULL,
	"note" text NOT NULL,
	"is_key" boolean NOT NULL,
	"status" text NOT NULL,
	"is_done_by_hand" boolean NOT NULL,
	"is_skipped" boolean NOT NULL,
	"skip_reason" text,
	"is_riders_choice" boolean NOT NULL,
	"moved_from" date,
	"make_up_for" uuid,
	"made_up_on" date,
	"is_make_up_decided" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "all_time_curves" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"points" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "celebrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"ride_id" uuid,
	"figure" integer DEFAULT 0 NOT NULL,
	"state" text DEFAULT 'new' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"ride_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"is_claimed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"metric" text NOT NULL,
	"value" integer NOT NULL,
	"previous_value" integer,
	"ride_id" uuid NOT NULL,
	"set_at" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "availability" (
	"user_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"minutes" integer NOT NULL,
	"is_group_ride" boolean NOT NULL,
	CONSTRAINT "availability_user_id_weekday_pk" PRIMARY KEY("user_id","weekday")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"weight_kg" double precision NOT NULL,
	"level" text NOT NULL,
	"ftp_w" integer,
	"threshold_hr" integer,
	"max_hr" integer,
	"units" text NOT NULL,
	"persona_id" text NOT NULL,
	"notifications_on" boolean DEFAULT true NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"trial_ends_at" timestamp with time zone NOT NULL,
	"renews_at" timestamp with time zone,
	"purchase_id" text,
	CONSTRAINT "subscriptions_purchase_id_unique" UNIQUE("purchase_id")
);
--> statement-breakpoint
CREATE TABLE "deleted_copies" (
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"external_id" text NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"stretches" jsonb NOT NULL,
	CONSTRAINT "deleted_copies_user_id_provider_external_id_pk" PRIMARY KEY("user_id","provider","external_id")
);
--> statement-breakpoint
CREATE TABLE "ride_copies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"external_id" text NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"stretches" jsonb NOT NULL,
	"ride_id" uuid NOT NULL,
	"name" text,
	"url" text,
	"utc_offset_sec" integer,
	"home_offset_sec" integer NOT NULL,
	"device" text,
	"is_ebike" boolean NOT NULL,
	"duration_sec" integer NOT NULL,
	"distance_m" integer NOT NULL,
	"elevation_m" integer NOT NULL,
	"avg_power" double precision,
	"np" double precision,
	"avg_hr" double precision,
	"power_sec" integer NOT NULL,
	"is_power_stream" boolean NOT NULL,
	"best_watts" smallint[] NOT NULL,
	"power_stream" "bytea",
	"hr_stream" "bytea"
);
--> statement-breakpoint
CREATE TABLE "rides" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"external_id" text NOT NULL,
	"name" text NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"local_date" date NOT NULL,
	"local_time" text NOT NULL,
	"device" text,
	"is_ebike" boolean NOT NULL,
	"duration_sec" integer NOT NULL,
	"distance_m" integer NOT NULL,
	"elevation_m" integer NOT NULL,
	"avg_power" double precision,
	"np" double precision,
	"avg_hr" double precision,
	"power_sec" integer NOT NULL,
	"is_power_stream" boolean NOT NULL,
	"best_watts" smallint[] NOT NULL,
	"tss" double precision NOT NULL,
	"tss_basis" text NOT NULL,
	"working" jsonb,
	"planned_workout_id" uuid,
	"score" jsonb,
	"interval_results" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"is_power_excluded" boolean DEFAULT false NOT NULL,
	"linked_workout_id" uuid,
	"is_unlinked" boolean DEFAULT false NOT NULL,
	"implied_ftp_w" integer,
	"is_ftp_declined" boolean DEFAULT false NOT NULL,
	"is_history" boolean NOT NULL,
	"is_fresh" boolean DEFAULT false NOT NULL,
	"is_announced" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"external_athlete_id" text NOT NULL,
	"status" text NOT NULL,
	"sealed_tokens" text NOT NULL,
	"access_expires_at" timestamp with time zone NOT NULL,
	"last_sync_at" timestamp with time zone,
	"catch_up_queued_at" timestamp with time zone NOT NULL,
	"history_status" text,
	"history_started_at" timestamp with time zone,
	"may_write_workouts" boolean NOT NULL,
	"sends_workouts" boolean DEFAULT false NOT NULL,
	"calendar_marks" text DEFAULT '',
	"calendar_busy_until" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"user_id" uuid NOT NULL,
	"connection_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"name" text,
	"start_at" timestamp with time zone NOT NULL,
	"summary" json,
	"file" "bytea",
	"is_history" boolean NOT NULL,
	"outcome" text DEFAULT 'pending' NOT NULL,
	"reason" text,
	"failures" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "deliveries_connection_id_external_id_pk" PRIMARY KEY("connection_id","external_id")
);
--> statement-breakpoint
CREATE TABLE "link_requests" (
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"state_hash" text NOT NULL,
	"return_url" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "link_requests_user_id_provider_pk" PRIMARY KEY("user_id","provider"),
	CONSTRAINT "link_requests_state_hash_unique" UNIQUE("state_hash")
);
--> statement-breakpoint
CREATE TABLE "source_pauses" (
	"provider" text NOT NULL,
	"is_bulk_only" boolean NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	CONSTRAINT "source_pauses_provider_is_bulk_only_pk" PRIMARY KEY("provider","is_bulk_only")
);
--> statement-breakpoint
CREATE TABLE "daily_loads" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"tss" double precision NOT NULL,
	"ctl" double precision NOT NULL,
	"atl" double precision NOT NULL,
	"tsb" double precision NOT NULL,
	CONSTRAINT "daily_loads_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "threshold_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"value" integer NOT NULL,
	"source" text NOT NULL,
	"effective_date" date NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "threshold_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "unsettled_days" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "unsettled_days_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"beat_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_chunks" ADD CONSTRAINT "import_chunks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_chunks" ADD CONSTRAINT "import_chunks_import_id_ride_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."ride_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_files" ADD CONSTRAINT "imported_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_files" ADD CONSTRAINT "imported_files_import_id_ride_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."ride_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_files" ADD CONSTRAINT "pending_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_files" ADD CONSTRAINT "pending_files_import_id_ride_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."ride_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ride_imports" ADD CONSTRAINT "ride_imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adaptations" ADD CONSTRAINT "adaptations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_changes" ADD CONSTRAINT "plan_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_goal_id_goals_id_fk" FOREIGN KEY ("goal_id") REFERENCES "public"."goals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retired_workouts" ADD CONSTRAINT "retired_workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_actions" ADD CONSTRAINT "workout_actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "all_time_curves" ADD CONSTRAINT "all_time_curves_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "celebrations" ADD CONSTRAINT "celebrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "celebrations" ADD CONSTRAINT "celebrations_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability" ADD CONSTRAINT "availability_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_copies" ADD CONSTRAINT "deleted_copies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ride_copies" ADD CONSTRAINT "ride_copies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ride_copies" ADD CONSTRAINT "ride_copies_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_planned_workout_id_workouts_id_fk" FOREIGN KEY ("planned_workout_id") REFERENCES "public"."workouts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_linked_workout_id_workouts_id_fk" FOREIGN KEY ("linked_workout_id") REFERENCES "public"."workouts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_requests" ADD CONSTRAINT "link_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_loads" ADD CONSTRAINT "daily_loads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threshold_entries" ADD CONSTRAINT "threshold_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unsettled_days" ADD CONSTRAINT "unsettled_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_device_id_index" ON "sessions" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "import_chunks_user_idx" ON "import_chunks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "imported_files_order_idx" ON "imported_files" USING btree ("import_id","id");--> statement-breakpoint
CREATE INDEX "imported_files_user_idx" ON "imported_files" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pending_files_order_idx" ON "pending_files" USING btree ("import_id","start","id");--> statement-breakpoint
CREATE INDEX "pending_files_user_idx" ON "pending_files" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ride_imports_user_idx" ON "ride_imports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "adaptations_day_starts_at_index" ON "adaptations" USING btree ("day_starts_at");--> statement-breakpoint
CREATE INDEX "adaptations_day_ends_at_index" ON "adaptations" USING btree ("day_ends_at");--> statement-breakpoint
CREATE INDEX "goals_user_id_index" ON "goals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "plan_changes_user_id_position_index" ON "plan_changes" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "plan_changes_open_index" ON "plan_changes" USING btree ("user_id") WHERE undo_until is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "plans_user_id_version_index" ON "plans" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "plans_goal_id_index" ON "plans" USING btree ("goal_id");--> statement-breakpoint
CREATE INDEX "plans_current_index" ON "plans" USING btree ("user_id") WHERE status <> 'archived';--> statement-breakpoint
CREATE INDEX "plans_generating_index" ON "plans" USING btree ("requested_at") WHERE status = 'generating';--> statement-breakpoint
CREATE INDEX "time_off_user_id_to_index" ON "time_off" USING btree ("user_id","to");--> statement-breakpoint
CREATE INDEX "workouts_user_id_date_index" ON "workouts" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "workouts_plan_id_index" ON "workouts" USING btree ("plan_id");--> statement-breakpoint
CREATE INDEX "celebrations_user_id_date_index" ON "celebrations" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "celebrations_ride_id_index" ON "celebrations" USING btree ("ride_id");--> statement-breakpoint
CREATE UNIQUE INDEX "pushes_ride_id_device_id_index" ON "pushes" USING btree ("ride_id","device_id");--> statement-breakpoint
CREATE INDEX "pushes_user_id_index" ON "pushes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pushes_device_id_index" ON "pushes" USING btree ("device_id");--> statement-breakpoint
CREATE UNIQUE INDEX "records_ride_id_metric_index" ON "records" USING btree ("ride_id","metric");--> statement-breakpoint
CREATE INDEX "records_user_id_metric_value_index" ON "records" USING btree ("user_id","metric","value");--> statement-breakpoint
CREATE UNIQUE INDEX "ride_copies_user_id_provider_external_id_index" ON "ride_copies" USING btree ("user_id","provider","external_id");--> statement-breakpoint
CREATE INDEX "ride_copies_user_id_end_at_start_at_index" ON "ride_copies" USING btree ("user_id","end_at","start_at");--> statement-breakpoint
CREATE INDEX "ride_copies_ride_id_index" ON "ride_copies" USING btree ("ride_id");--> statement-breakpoint
CREATE INDEX "rides_user_id_local_date_start_at_id_index" ON "rides" USING btree ("user_id","local_date","start_at","id");--> statement-breakpoint
CREATE INDEX "rides_scored_index" ON "rides" USING btree ("user_id","local_date","start_at","id") WHERE score is not null;--> statement-breakpoint
CREATE INDEX "rides_user_id_local_date_implied_ftp_w_index" ON "rides" USING btree ("user_id","local_date","implied_ftp_w");--> statement-breakpoint
CREATE INDEX "rides_declined_ftp_index" ON "rides" USING btree ("user_id","implied_ftp_w") WHERE is_ftp_declined;--> statement-breakpoint
CREATE INDEX "rides_fresh_index" ON "rides" USING btree ("user_id") WHERE is_fresh;--> statement-breakpoint
CREATE INDEX "rides_planned_workout_id_index" ON "rides" USING btree ("planned_workout_id");--> statement-breakpoint
CREATE INDEX "rides_linked_workout_id_index" ON "rides" USING btree ("linked_workout_id");--> statement-breakpoint
CREATE UNIQUE INDEX "connections_user_id_provider_index" ON "connections" USING btree ("user_id","provider");--> statement-breakpoint
CREATE UNIQUE INDEX "connections_provider_external_athlete_id_index" ON "connections" USING btree ("provider","external_athlete_id");--> statement-breakpoint
CREATE INDEX "deliveries_user_id_index" ON "deliveries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "threshold_entries_user_id_index" ON "threshold_entries" USING btree ("user_id");