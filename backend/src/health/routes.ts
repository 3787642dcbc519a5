import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { CoreDependencies } from '../coreDependencies';
import type { HttpServer } from '../http/server';

const healthSchema = z.object({ status: z.literal('ok') });

export function registerHealthRoutes(server: HttpServer, { database }: CoreDependencies): void {
  server.get(
    '/health',
    {
      config: { isPublic: true },
      schema: { summary: 'Check that PostgreSQL answers', response: { 200: healthSchema } },
    },
    async () => {
      await database.execute(sql`SELECT 1`);
      return { status: 'ok' as const };
    },
  );
}
