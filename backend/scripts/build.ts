import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import packageJson from '../package.json' with { type: 'json' };

const backendDirectory = fileURLToPath(new URL('..', import.meta.url));

await rm(new URL('../dist', import.meta.url), { recursive: true, force: true });
await build({
  absWorkingDir: backendDirectory,
  entryPoints: { main: 'src/main.ts', importDictionary: 'src/dictionary/importDictionary.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The contract is TypeScript source, which Node cannot import, so it alone is inlined.
  external: Object.keys(packageJson.dependencies).filter(
    (name) => name !== '@phrasefinch/contract',
  ),
  logLevel: 'info',
});
