import { format } from 'date-fns/format';
import { lowerCase, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';

import { SOURCE_PROVIDERS } from '@/domain/ride/recording';

import { DEMO_LOGIN } from '../demo/demo-login';
import type { DevTools } from '../dev-tools';
import { MODEL_BEHAVIOURS } from '../model/model-stand-in';

const MESSAGES_SHOWN = 10;
const RIDE_BUTTONS = {
  Well: 'action=ride&style=trainer',
  Outdoors: 'action=ride&style=outdoors',
  Fading: 'action=ride&style=fading',
  Badly: 'action=ride&style=badly',
  Exactly: 'action=ride&style=exact',
};
const SOURCE_BUTTONS = {
  'Set a record': 'action=record',
  'Delete the latest ride': 'action=delete-ride',
  'Revoke the link': 'action=revoke',
};
const CLOCK_BUTTONS = {
  '+1 hour': 'action=clock&hours=1',
  '+1 day': 'action=clock&hours=24',
  '+1 week': 'action=clock&hours=168',
  '−1 day': 'action=clock&hours=-24',
  'Real time': 'action=clock',
};
const MODEL_BUTTONS = Object.fromEntries(
  MODEL_BEHAVIOURS.map((behaviour) => [
    upperFirst(lowerCase(behaviour)),
    `action=model&behaviour=${behaviour}`,
  ]),
);
const APP_SWITCHES = {
  billing: ['accept', 'refuse', 'slow'],
  push: ['accept', 'refuse', 'slow'],
  store: ['trial', 'active', 'grace', 'expired'],
  sensors: ['simulated', 'real'],
  trainer: ['steady', 'fade', 'drop', 'refuse'],
  speed: ['1', '60'],
};

interface Props {
  dev: DevTools;
  emails: string[];
  email?: string;
  provider?: string;
  message?: string;
}

function Buttons({
  title,
  hint,
  queries,
}: {
  title: string;
  hint?: string;
  queries: Record<string, string>;
}): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {hint && <p>{hint}</p>}
      <div className="row">
        {Object.entries(queries).map(([label, query]) => (
          <button key={label} formAction={`/dev?${query}`}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}

function Caught({
  title,
  messages,
}: {
  title: string;
  messages: { title: string; body: string }[];
}): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {messages.length === 0 && <p>None yet. Reload the page to look again.</p>}
      {messages
        .slice(-MESSAGES_SHOWN)
        .reverse()
        .map((message, index) => (
          <p key={index}>
            <strong>{message.title}</strong>
            <br />
            {message.body}
          </p>
        ))}
    </section>
  );
}

function AppSwitches({ appUrl }: { appUrl: string }): ReactNode {
  return (
    <section>
      <h2>Open the app with a switch</h2>
      {Object.entries(APP_SWITCHES).map(([name, values]) => (
        <div key={name} className="row">
          <strong>{name}</strong>
          {values.map((value) => (
            <a key={value} href={`${appUrl}/?${name}=${value}`}>
              {value}
            </a>
          ))}
        </div>
      ))}
    </section>
  );
}

export function ControlPanels({ dev, emails, email, provider, message }: Props): ReactNode {
  const { clock, settings, model } = dev.ctx;
  const mails = dev.mail.mails.map(({ to, subject, text }) => ({
    title: `${subject} (to ${to})`,
    body: text,
  }));
  return (
    <form method="post">
      <p>
        The demo rider signs in as {DEMO_LOGIN.email} with the password {DEMO_LOGIN.password}
      </p>
      {message && (
        <section role="status" className="main">
          {message}
        </section>
      )}
      <section>
        <h2>Rider</h2>
        <p>A rider with no working link is given one first.</p>
        <div className="row">
          <select name="email" aria-label="Rider" defaultValue={email}>
            {emails.map((address) => (
              <option key={address}>{address}</option>
            ))}
          </select>
          <select name="provider" aria-label="Source" defaultValue={provider}>
            <option value="">any linked source</option>
            {SOURCE_PROVIDERS.map((source) => (
              <option key={source}>{source}</option>
            ))}
          </select>
        </div>
      </section>
      <Buttons title="Ride today’s workout" queries={RIDE_BUTTONS} />
      <Buttons title="At the source" queries={SOURCE_BUTTONS} />
      <Buttons
        title="Clock"
        hint={format(clock.now(), 'EEEE d MMMM yyyy, HH:mm O')}
        queries={CLOCK_BUTTONS}
      />
      <Buttons
        title="The stand-in model answers"
        hint={model ? undefined : 'Not in use: the built-in coach writes the plans.'}
        queries={MODEL_BUTTONS}
      />
      <AppSwitches appUrl={settings.WEB_ORIGINS[0]} />
      <Caught title="Mail" messages={mails} />
      <Caught title="Pushes" messages={dev.pushGateway.pushes} />
    </form>
  );
}
