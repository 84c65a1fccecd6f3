/** Leaves out the facts that don't apply. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

const SPACES_IN_A_FIGURE =
  /\d × |\dh (?=\d)|\d (?=(?:W|bpm|rpm|TSS|km|mi|min|m|ft|s|g|ml|kg|lb)\b)|\d (?=Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)/g;

/** Stops a line from breaking inside "250 W", "3 × 12", "1h 30m" or "9 May". */
export function keepFiguresWhole(text: string): string {
  return text.replace(SPACES_IN_A_FIGURE, (figure) => figure.replaceAll(' ', '\u00a0'));
}
