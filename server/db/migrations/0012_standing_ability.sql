ALTER TABLE "abilities" ADD COLUMN "fingerprint" text;--> statement-breakpoint
ALTER TABLE "abilities" ADD COLUMN "ability" jsonb;