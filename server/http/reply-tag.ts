import { hash } from 'node:crypto';

import { version } from '@/package.json';

import type { OnboardedCaller } from '../auth/caller';

/**
 * The ETag of a route that `followsRevision`; weak, since the reply may be compressed. The revision was read before
 * the reply, so a change in between costs one more full reply, and never leaves a stale one.
 */
export function replyTag({ id, revision, today, subscription }: OnboardedCaller): string {
  return `W/"${hash('sha1', JSON.stringify([version, id, revision, today, subscription]), 'base64url')}"`;
}

/** If-None-Match may list several tags, and compares them without their `W/`. */
export function listsTag(ifNoneMatch: string | undefined, tag: string): boolean {
  return ifNoneMatch?.includes(tag.slice('W/'.length)) ?? false;
}
