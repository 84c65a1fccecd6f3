import { z } from 'zod';

import type { SourceEvent } from '../ride-source';
import { orNull, sourceId } from '../wire/source-json';

const eventSchema = z.object({
  object_type: z.enum(['activity', 'athlete']),
  aspect_type: z.enum(['create', 'update', 'delete']),
  object_id: sourceId,
  owner_id: sourceId,
  updates: orNull(z.object({ title: orNull(z.string()), type: orNull(z.string()) })),
});

export function readStravaWebhook(body: unknown): SourceEvent[] {
  const {
    object_type,
    aspect_type,
    object_id: externalId,
    owner_id: athleteId,
    updates,
  } = eventSchema.parse(body);
  if (object_type === 'athlete') return [{ kind: 'access_changed', athleteId }];
  if (aspect_type === 'delete') return [{ kind: 'deleted', athleteId, externalId }];

  // An update can overtake its create. A ride that is already here is left alone.
  const ride: SourceEvent = updates?.type
    ? { kind: 'retyped', athleteId, externalId }
    : { kind: 'ride', athleteId, ride: { externalId } };
  return updates?.title ? [ride, { kind: 'renamed', athleteId, externalId, name: updates.title }] : [ride];
}

export function answerStravaHandshake(query: unknown, verifyToken: string): object {
  const handshake = z.object({ 'hub.verify_token': z.literal(verifyToken), 'hub.challenge': z.string() });
  return { 'hub.challenge': handshake.parse(query)['hub.challenge'] };
}
