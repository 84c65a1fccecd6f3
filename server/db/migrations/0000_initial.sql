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
	"figure" integer NOT NULL,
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
	"effective_date" date NOT NULL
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
ALTER TABLE "daily_loads" ADD CONSTRAINT "daily_loads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threshold_entries" ADD CONSTRAINT "threshold_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unsettled_days" ADD CONSTRAINT "unsettled_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_device_id_index" ON "sessions" USING btree ("device_id");--> statement-breakpoint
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
CREATE INDEX "rides_planned_workout_id_index" ON "rides" USING btree ("planned_workout_id");--> statement-breakpoint
CREATE INDEX "rides_linked_workout_id_index" ON "rides" USING btree ("linked_workout_id");--> statement-breakpoint
CREATE UNIQUE INDEX "threshold_entries_user_id_kind_effective_date_index" ON "threshold_entries" USING btree ("user_id","kind","effective_date");