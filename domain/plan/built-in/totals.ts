import { sumOf } from '@/domain/numbers';

export function tssOf(items: readonly { tss: number }[]): number {
  return sumOf(items, ({ tss }) => tss);
}

export function minutesOf(items: readonly { minutes: number }[]): number {
  return sumOf(items, ({ minutes }) => minutes);
}

export function hardMinutesOf(items: readonly { hardSec: number }[]): number {
  return sumOf(items, ({ hardSec }) => hardSec) / 60;
}
