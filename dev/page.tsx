import type { FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

const STYLE = `
  :root { color-scheme: light dark; --ground: #f4f4f2; --card: #fff; --ink: #16181a; --soft: #565b61; --line: #d9dadb; }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #101112; --card: #1c1e20; --ink: #f2f2f0; --soft: #a7acb2; --line: #393c40; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--ground); color: var(--ink); font: 16px/1.45 system-ui, sans-serif; }
  main { max-width: 44rem; margin: auto; padding: 2rem 1rem; overflow-wrap: anywhere; }
  section { margin-top: 1rem; padding: 1.25rem; border-radius: 1rem; background: var(--card); }
  h1 { margin: 0; font-size: 1.6rem; line-height: 1.2; }
  h2 { margin: 0; font-size: 1.1rem; }
  p { margin: 0.5rem 0 0; color: var(--soft); white-space: pre-line; }
  a { color: inherit; }
  label { display: flex; align-items: center; gap: 0.75rem; min-height: 44px; }
  button, select, input { max-width: 100%; min-height: 44px; padding: 0 1rem; border: 1px solid var(--line);
    border-radius: 0.6rem; background: var(--card); color: inherit; font: inherit; }
  input[type=checkbox] { flex: none; width: 1.25rem; accent-color: var(--ink); }
  button { font-weight: 600; cursor: pointer; }
  button:active { opacity: 0.6; }
  .main { border-color: var(--ink); background: var(--ink); color: var(--card); }
  .row { display: flex; flex-wrap: wrap; align-items: center; gap: 0.5rem; margin-top: 0.75rem; }
`;

/** Plain pages for dev tools: forms and no scripts. */
export function sendPage(reply: FastifyReply, title: string, content: ReactNode): FastifyReply {
  const page = (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <style>{STYLE}</style>
      </head>
      <body>
        <main>
          <h1>{title}</h1>
          {content}
        </main>
      </body>
    </html>
  );
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${renderToStaticMarkup(page)}`);
}
