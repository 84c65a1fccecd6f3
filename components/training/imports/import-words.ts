import type { ImportedFile, ImportOutcome } from '@/contract/imports';
import { joinFacts } from '@/lib/format/facts';
import { formatCount, formatWhole } from '@/lib/format/numbers';

export const OUTCOME_LOOKS = {
  added: { label: 'Added', icon: 'checkmark-circle', tone: 'good' },
  duplicate: { label: 'Already there', icon: 'copy-outline', tone: 'muted' },
  refused: { label: 'Refused', icon: 'close-circle', tone: 'bad' },
} as const;

export function byOutcome(files: ImportedFile[]): Record<ImportOutcome, ImportedFile[]> {
  const having = (outcome: ImportOutcome): ImportedFile[] => files.filter((file) => file.outcome === outcome);
  return { added: having('added'), duplicate: having('duplicate'), refused: having('refused') };
}

/** "12 rides added", then "3 already there · 1 refused" or nothing. */
type Tally = [added: string, rest: string];

export function tallyOf(added: number, duplicates: number, refused: number): Tally {
  return [
    added > 0 ? `${formatCount(added, 'ride')} added` : 'No new rides',
    joinFacts(
      duplicates > 0 && `${formatWhole(duplicates)} already there`,
      refused > 0 && `${formatWhole(refused)} refused`,
    ),
  ];
}

export function tallyFiles(files: ImportedFile[]): Tally {
  const { added, duplicate, refused } = byOutcome(files);
  const [tally, rest] = tallyOf(added.length, duplicate.length, refused.length);
  const deleted = files.filter(({ isDeleted }) => isDeleted).length;
  return [tally, joinFacts(rest, deleted > 0 && `${formatWhole(deleted)} since deleted`)];
}
