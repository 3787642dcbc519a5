import { randomUUID } from 'node:crypto';

import { accounts } from '../accounts/schema';
import { registerAuthentication } from '../auth/authentication';
import { createSession } from '../auth/sessionRepository';
import type { CoreDependencies } from '../coreDependencies';
import { createTestDatabase } from './testDatabase';
import { connectDatabase } from '../database/connection';
import { createHttpServer, type HttpServer } from '../http/server';

/** Builds a server with authentication and one resource's routes, on its own database. */
export async function createTestServer(
  registerRoutes: (server: HttpServer, dependencies: CoreDependencies) => void,
) {
  const testDatabase = await createTestDatabase();
  const connectionErrors: Error[] = [];
  const database = connectDatabase(testDatabase.url, (error) => connectionErrors.push(error));
  let now = new Date('2027-01-11T09:00:00Z');
  const dependencies: CoreDependencies = { database, getNow: () => now };
  const server = createHttpServer({ logLevel: 'silent' });
  registerAuthentication(server, dependencies);
  registerRoutes(server, dependencies);

  return {
    ...dependencies,
    server,
    connectionErrors,
    setNow: (isoTime: string) => {
      now = new Date(isoTime);
    },
    /** Creates an account with a session, and returns the headers that authenticate it. */
    createAccount: async (values: Partial<typeof accounts.$inferInsert> = {}) => {
      const id = values.id ?? randomUUID();
      await database
        .insert(accounts)
        .values({ id, authSubject: `${id}@example.com`, createdAt: now, ...values });
      const token = await createSession(database, id, now);
      return { id, headers: { authorization: `Bearer ${token}` } };
    },
    close: async () => {
      await server.close();
      await database.$client.end();
      await testDatabase.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
