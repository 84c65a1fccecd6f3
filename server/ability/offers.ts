import { eq } from 'drizzle-orm';

import type { OfferReply } from '@/contract/ability';
import { detectedOffer } from '@/domain/ability/open-offer';

import { abilities, offerAnswers } from '../db/schema/ability';
import { rides } from '../db/schema/rides';
import { ApiError } from '../http/api-error';
import { type RiderScope, updateProfile } from '../riders/rider-scope';
import { addEntry } from '../thresholds/changes';

/** The detected FTP can be answered even while a test's result is offered ahead of it. */
export async function answerOffer(scope: RiderScope, { kind, value, accept }: OfferReply): Promise<void> {
  const { tx, riderId, today } = scope;
  const [open] = await tx
    .update(abilities)
    .set({ fingerprint: null })
    .where(eq(abilities.userId, riderId))
    .returning({ offer: abilities.offer, detectedFtp: abilities.detectedFtp });
  const detected = kind === 'ftp' && open?.detectedFtp?.watts === value ? open.detectedFtp : null;
  const offer =
    open?.offer?.kind === kind && open.offer.value === value
      ? open.offer
      : detected && detectedOffer(detected, scope.profile.ftpW);
  if (!offer) throw new ApiError('no_longer_applies', 'Your rides no longer suggest that.');

  await tx.insert(offerAnswers).values({ userId: riderId, date: today, offer, isAccepted: accept });
  if (!accept) {
    // Kept on the ride, so that the refusal goes if the ride's power turns out to be faulty.
    if (detected) await tx.update(rides).set({ isFtpDeclined: true }).where(eq(rides.id, detected.rideId));
  } else if (offer.kind === 'level') {
    await updateProfile(scope, { level: offer.value });
  } else {
    await addEntry(
      scope,
      { kind: offer.kind, value: offer.value },
      offer.cause === 'test' ? 'test' : 'detected',
    );
  }
}
