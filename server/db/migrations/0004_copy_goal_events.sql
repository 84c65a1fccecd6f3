-- The active event goal becomes an A event, and so does each earlier one whose plan ran to its day.
INSERT INTO "events" ("user_id", "date", "name", "priority", "type")
SELECT DISTINCT ON (g."user_id", g."goal" ->> 'eventDate')
  g."user_id", (g."goal" ->> 'eventDate')::date, g."goal" ->> 'eventName', 'A', g."goal" ->> 'eventType'
FROM "goals" g
LEFT JOIN "plans" p ON p."goal_id" = g."id"
LEFT JOIN "plans" successor ON successor."user_id" = p."user_id" AND successor."version" = p."version" + 1
WHERE g."goal" ->> 'kind' = 'event' AND (g."active" OR successor."start" >= p."end")
ORDER BY g."user_id", g."goal" ->> 'eventDate', g."active" DESC, p."version" DESC;
