import { dictionaryQuerySchema, dictionaryResponseSchema } from '@phrasefinch/contract/dictionary';

import { isDictionaryInstalled, lookUpWord } from './lookup/lookUpWord';
import type { CoreDependencies } from '../coreDependencies';
import { HttpError } from '../http/errors';
import type { HttpServer } from '../http/server';

export function registerDictionaryRoutes(server: HttpServer, { database }: CoreDependencies): void {
  server.get(
    '/dict',
    {
      schema: {
        summary: 'Look up a word or phrase, inflected or not',
        querystring: dictionaryQuerySchema,
        response: { 200: dictionaryResponseSchema },
      },
    },
    async ({ query }) => {
      const response = await lookUpWord(database, query);
      if (response) return response;
      if (await isDictionaryInstalled(database, query)) {
        throw new HttpError('notFound', `No ${query.lang} entry matches headword`);
      }
      throw new HttpError(
        'dictionaryNotInstalled',
        `No dictionary is installed for lang ${query.lang} and baseLang ${query.baseLang}`,
      );
    },
  );
}
