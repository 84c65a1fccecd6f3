CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"name" text NOT NULL,
	"priority" text NOT NULL,
	"type" text NOT NULL,
	"race_format" text,
	"distance_m" integer,
	"climb_m" integer,
	"minutes" integer,
	"altitudes_m" jsonb,
	"climbs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"series_id" uuid
);
--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "events_user_id_date_index" ON "events" USING btree ("user_id","date");