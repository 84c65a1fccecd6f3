import type { LinkResult } from '@/contract/connections';

export type LinkProblem = Exclude<LinkResult, 'linked'>;

/** Each takes the source's name. */
export const LINK_PROBLEMS: Record<LinkProblem, (source: string) => { title: string; message: string }> = {
  refused: (source) => ({
    title: `${source} wasn't linked`,
    message: `Access was declined on ${source}'s page, so nothing was shared.`,
  }),
  missing_scope: (source) => ({
    title: 'Permission for rides is missing',
    message: `Pacewright can't see your rides without it. Try again, and leave the activity permissions ticked on ${source}'s page.`,
  }),
  taken: (source) => ({
    title: `That ${source} account is in use`,
    message: `It is linked to another Pacewright account. Unlink it there first, or sign in to a different ${source} account.`,
  }),
  failed: (source) => ({
    title: "Linking didn't finish",
    message: `${source} didn't answer, or its page was open for too long. Nothing has changed.`,
  }),
};
