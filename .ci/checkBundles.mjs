// Fails unless the iOS and Android bundles of `expo export --source-maps` hold only production code.
import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

// Source maps name each module from the workspace root.
const PRODUCTION_ENTRY = '/frontend/index.ts';
const FORBIDDEN_SOURCE = /^\/(dev|e2e|backend)\/|^\/frontend\/src\/(.+\/)?testing\//;

const [exportDirectory] = process.argv.slice(2);

async function readJson(relativePath) {
  return JSON.parse(await readFile(path.join(exportDirectory, relativePath), 'utf8'));
}

const { fileMetadata } = await readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const bundlePath = fileMetadata[platform].bundle;
  const { sources } = await readJson(`${bundlePath}.map`);
  assert(sources.includes(PRODUCTION_ENTRY), `The ${platform} bundle lacks ${PRODUCTION_ENTRY}`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  assert.equal(
    forbiddenSources.length,
    0,
    `The ${platform} bundle holds ${forbiddenSources.join(', ')}`,
  );

  const { size } = await stat(path.join(exportDirectory, bundlePath));
  console.log(`${platform}: ${sources.length} modules, ${size} bytes, none from dev/`);
}
