ALTER TABLE "ride_copies" ADD COLUMN "arrived_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "ride_copies" ADD COLUMN "is_indoor" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ride_copies" ADD COLUMN "is_virtual" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ride_copies" ADD COLUMN "avg_cadence" smallint;--> statement-breakpoint
ALTER TABLE "ride_copies" ADD COLUMN "hr_at_best_10_min" double precision;--> statement-breakpoint
ALTER TABLE "ride_copies" ADD COLUMN "best_20_min_hr" double precision;--> statement-breakpoint
ALTER TABLE "ride_copies" ADD COLUMN "hr_sec" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "is_indoor" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "is_virtual" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "avg_cadence" smallint;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "hr_at_best_10_min" double precision;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "best_20_min_hr" double precision;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "hr_sec" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "joined_to" uuid;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "own_name" text;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "feel" smallint;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "feel_action_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "is_hr_excluded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_joined_to_rides_id_fk" FOREIGN KEY ("joined_to") REFERENCES "public"."rides"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rides_joined_index" ON "rides" USING btree ("joined_to") WHERE joined_to is not null;