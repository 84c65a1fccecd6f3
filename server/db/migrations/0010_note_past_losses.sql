UPDATE "ride_imports" SET "uploaded_bytes" = "stored_bytes";--> statement-breakpoint
UPDATE "connections" SET "listed_at" = "last_sync_at" WHERE "provider" <> 'garmin';--> statement-breakpoint
-- Rides that a source never handed over, and Garmin links that are broken now.
INSERT INTO "missed_rides" ("user_id", "provider", "external_id", "name", "from", "to")
SELECT d."user_id", c."provider", d."external_id", d."name", d."start_at", d."start_at"
FROM "deliveries" d JOIN "connections" c ON c."id" = d."connection_id"
WHERE d."outcome" = 'refused' AND d."reason" LIKE 'The source didn''t hand over%';--> statement-breakpoint
INSERT INTO "missed_rides" ("user_id", "provider", "from")
SELECT "user_id", "provider", coalesce("last_sync_at", "catch_up_queued_at")
FROM "connections" WHERE "provider" = 'garmin' AND "status" <> 'linked';
