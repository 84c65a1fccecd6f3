import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import type { ReactNode } from 'react';

import { sendPage } from '../page';
import { addAthlete, type Athlete, withNewId } from './athletes';
import { type Fields, type Protocol, type Site, STAND_IN_KEYS } from './site';
import { stockRides } from './stand-in-ride';

interface Answer {
  decision: 'allow' | 'refuse';
  scopes?: string | string[];
  /** The page never sends it, so each consent there is a new athlete's. */
  athleteId?: string;
}

function ConsentForm({ name, permissions }: Protocol): ReactNode {
  return (
    <form method="post">
      <p>A local stand-in for {name}. No real account is involved.</p>
      <section>
        <h2>Pacewright would like to</h2>
        {permissions.map(({ label, scopes }) => (
          <label key={label}>
            <input type="checkbox" name="scopes" value={scopes.join(' ')} defaultChecked />
            {label}
          </label>
        ))}
        <div className="row">
          <button name="decision" value="allow" className="main">
            Allow
          </button>
          <button name="decision" value="refuse">
            Refuse
          </button>
        </div>
      </section>
    </form>
  );
}

function stockAthlete({ athletes, clock, switches }: Site): Athlete {
  return addAthlete(athletes, stockRides(clock.now(), switches.stockDays).map(withNewId));
}

function grant(site: Site, query: Fields, { scopes = [], athleteId = '' }: Answer): Fields {
  const athlete = site.athletes.get(athleteId) ?? stockAthlete(site);
  athlete.scopes = [scopes].flat().flatMap((ticked) => ticked.split(' '));
  const code = randomUUID();
  site.consents.set(code, { athlete, query });
  return { code, scope: athlete.scopes.join() };
}

export function registerConsentPage(app: FastifyInstance, site: Site, protocol: Protocol): void {
  app.get<{ Querystring: Fields }>(protocol.consentPath, async ({ query }, reply) => {
    const isValid = query.client_id === STAND_IN_KEYS.clientId && query.response_type === 'code';
    if (!isValid) return reply.code(400).send('The application is unknown.');
    return sendPage(reply, `Connect Pacewright to ${protocol.name}`, <ConsentForm {...protocol} />);
  });

  app.post<{ Querystring: Fields; Body: Answer }>(protocol.consentPath, async ({ query, body }, reply) => {
    const answer = body.decision === 'allow' ? grant(site, query, body) : { error: 'access_denied' };
    return reply.redirect(
      `${query.redirect_uri}?${new URLSearchParams({ state: query.state, ...answer })}`,
      303,
    );
  });
}
