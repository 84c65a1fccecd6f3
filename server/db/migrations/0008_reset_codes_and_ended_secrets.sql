CREATE TABLE "ended_secrets" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"ended_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ADD COLUMN "seed" text;--> statement-breakpoint
ALTER TABLE "ended_secrets" ADD CONSTRAINT "ended_secrets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ended_secrets_user_id_index" ON "ended_secrets" USING btree ("user_id");