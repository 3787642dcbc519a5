import { networkInterfaces } from 'node:os';

import type { RunnerOptions } from './options';
import { DEMO_EMAIL } from '../server/demoAccount';

function describePhoneAccess({ isOnLan, ports }: RunnerOptions): string {
  if (!isOnLan) return 'restart with `npm run dev -- --lan`';
  const urls = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `exp://${address}:${ports.app}`);
  return urls.length > 0 ? `open ${urls.join(' or ')} in Expo Go` : 'this computer has no network';
}

export function formatInstructions(options: RunnerOptions): string {
  const { ports } = options;
  return `
  Phrasefinch is running. Ctrl-C stops it.

  App      http://localhost:${ports.app}
  Sign in  ${DEMO_EMAIL} opens a filled, paid account; any other address, an empty one
  Code     beside the app in a wide window, or http://localhost:${ports.control}/mail/latest
  API      http://localhost:${ports.api}
  Phone    ${describePhoneAccess(options)}
`;
}
