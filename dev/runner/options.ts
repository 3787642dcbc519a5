import { once } from 'node:events';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';

const MAX_PORT = 65_535;

/** Returns the option's port after checking that nothing listens on it. */
async function parseFreePort(optionName: string, value: string): Promise<number> {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`--${optionName} must be between 1 and ${MAX_PORT}, received ${value}.`);
  }
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(
      `Port ${port} is in use: stop its process, or run \`npm run dev -- --${optionName} PORT\`.`,
      { cause },
    );
  }
  await once(server.close(), 'close');
  return port;
}

export async function readRunnerOptions() {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
      'app-port': { type: 'string', default: '8081' },
      'api-port': { type: 'string', default: '4000' },
      'control-port': { type: 'string', default: '4001' },
    },
  });
  return {
    isOnLan: values.lan,
    shouldReset: values.reset,
    ports: {
      app: await parseFreePort('app-port', values['app-port']),
      api: await parseFreePort('api-port', values['api-port']),
      control: await parseFreePort('control-port', values['control-port']),
    },
  };
}

export type RunnerOptions = Awaited<ReturnType<typeof readRunnerOptions>>;
