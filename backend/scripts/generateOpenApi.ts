import { writeFile } from 'node:fs/promises';

import { createOpenApiDocument, OPENAPI_FILE_URL } from './openApiDocument';

await writeFile(OPENAPI_FILE_URL, JSON.stringify(await createOpenApiDocument(), null, 2));
