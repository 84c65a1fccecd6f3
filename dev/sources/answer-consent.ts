export interface ConsentChoice {
  decision?: 'allow' | 'refuse';
  /** A scope to untick. */
  without?: string;
  /** An athlete that the stand-in already has, in place of a new one. */
  athleteId?: string;
}

/** Fills in a stand-in's consent page as a browser would, and gives the address that it then leads to. */
export async function answerConsent(
  pageUrl: string,
  { decision = 'allow', without, athleteId = '' }: ConsentChoice = {},
): Promise<URL> {
  const page = await (await fetch(pageUrl)).text();
  const body = new URLSearchParams({ decision, athleteId });
  for (const [, scopes] of page.matchAll(/name="scopes"[^>]* value="([^"]+)"/g)) {
    if (!without || !scopes.includes(without)) body.append('scopes', scopes);
  }
  const { headers } = await fetch(pageUrl, { method: 'POST', body, redirect: 'manual' });
  return new URL(String(headers.get('location')));
}
