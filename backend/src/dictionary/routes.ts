import { dictionaryQuerySchema, dictionaryResponseSchema } from '@phrasefinch/contract/dictionary';

import type { CoreDependencies } from '../coreDependencies';
import { createDictionaryService } from './service';
import type { HttpServer } from '../http/server';

export function registerDictionaryRoutes(server: HttpServer, dependencies: CoreDependencies): void {
  const service = createDictionaryService(dependencies);
  server.get(
    '/dict',
    {
      schema: {
        summary: 'Look up a word or phrase, inflected or not',
        querystring: dictionaryQuerySchema,
        response: { 200: dictionaryResponseSchema },
      },
    },
    ({ query }) => service.getEntry(query),
  );
}
