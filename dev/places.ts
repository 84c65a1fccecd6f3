import { DEMO_LOGIN } from './demo/demo-login';
import type { DevTools } from './dev-tools';

type Places = Record<string, string>;

export function serverPlaces({ ctx }: DevTools): Places {
  const api = `http://localhost:${ctx.settings.PORT}`;
  return {
    API: api,
    'Dev controls': `${api}/dev`,
    'Demo rider': `${DEMO_LOGIN.email}, password ${DEMO_LOGIN.password}`,
  };
}

export function printPlaces(places: Places): void {
  const lines = Object.entries(places).map(([name, place]) => `  ${name.padEnd(14)}${place}`);
  console.log(`\nPacewright is running.\n\n${lines.join('\n')}\n`);
}
