import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { createOpenApiDocument, OPENAPI_FILE_URL } from './openApiDocument';

it('equals docs/openapi.json, which `npm run openapi:generate` updates', async () => {
  const committedDocument = JSON.parse(await readFile(OPENAPI_FILE_URL, 'utf8'));
  expect(await createOpenApiDocument()).toEqual(committedDocument);
});
