CREATE TABLE "abilities" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	"factor" double precision NOT NULL,
	"threshold_entries" jsonb NOT NULL,
	"weekly_estimates" jsonb NOT NULL,
	"report" jsonb NOT NULL,
	"offer" jsonb,
	"detected_ftp" jsonb,
	"reviewed_week" date
);
--> statement-breakpoint
CREATE TABLE "offer_answers" (
	"sequence" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "offer_answers_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"offer" jsonb NOT NULL,
	"is_accepted" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hour" smallint NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "abilities" ADD CONSTRAINT "abilities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offer_answers" ADD CONSTRAINT "offer_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "offer_answers_user_id_date_index" ON "offer_answers" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "reminders_due_at_index" ON "reminders" USING btree ("due_at");