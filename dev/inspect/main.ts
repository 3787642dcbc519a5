import { readFile } from 'node:fs/promises';

import { resolveArgumentPath } from '@phrasefinch/backend/resolveArgumentPath';

import { COMMANDS } from './commands';

const USAGE = [
  'Usage:',
  ...[...COMMANDS].map(
    ([name, { parameterNames }]) =>
      `  npm run -s inspect -- ${name} ${[...parameterNames, 'file'].map((parameter) => `<${parameter}>`).join(' ')}`,
  ),
].join('\n');

async function runCommand([commandName = '', ...parameters]: string[]): Promise<unknown> {
  const command = COMMANDS.get(commandName);
  if (!command) throw new Error(`Unknown command "${commandName}".\n${USAGE}`);
  const expectedCount = command.parameterNames.length + 1;
  if (parameters.length !== expectedCount) {
    throw new Error(
      `${commandName} takes ${expectedCount} arguments, received ${parameters.length}.\n${USAGE}`,
    );
  }
  const filePath = resolveArgumentPath(parameters.at(-1) ?? '');
  return command.run(await readFile(filePath), parameters);
}

try {
  console.log(JSON.stringify(await runCommand(process.argv.slice(2)), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
