const MINUS = '−';
const wholeNumbers = new Intl.NumberFormat('en-GB');

/** "1,557", or "−4" with a true minus sign. */
export function formatWhole(value: number): string {
  const rounded = Math.round(value);
  return (rounded < 0 ? MINUS : '') + wholeNumbers.format(Math.abs(rounded));
}

/** "+8", "−4" or "0". */
export function formatSigned(value: number): string {
  return (Math.round(value) > 0 ? '+' : '') + formatWhole(value);
}

export function formatTss(tss: number): string {
  return `${formatWhole(tss)} TSS`;
}

/** "1 day" or "38 days". */
export function formatCount(count: number, noun: string): string {
  return `${formatWhole(count)} ${noun}${count === 1 ? '' : 's'}`;
}
