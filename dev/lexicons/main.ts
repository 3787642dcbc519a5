import { writeFile } from 'node:fs/promises';

import { generateChineseLexicon } from './chinese';
import { generateJapaneseLexicon } from './japanese';

const OUTPUT_DIRECTORY = new URL('../../frontend/src/text/generated/', import.meta.url);

await writeFile(new URL('chineseLexicon.ts', OUTPUT_DIRECTORY), await generateChineseLexicon());
await writeFile(new URL('japaneseLexicon.ts', OUTPUT_DIRECTORY), await generateJapaneseLexicon());
