import closeWithGrace from 'close-with-grace';

import { createApp, registerApi } from './app';
import { parseConfig } from './config';
import { migrateDatabase } from './database/migrate';
import { LISTEN_BACKLOG } from './http/server';

/** Below the 30 seconds after which most process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

function configureOrExit() {
  try {
    const config = parseConfig(process.env);
    return { config, app: createApp(config, { getNow: () => new Date() }) };
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

const { config, app } = configureOrExit();
const { server } = app;
registerApi(app);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
  if (err) server.log.fatal({ err }, 'Shutting down after an uncaught error');
  else server.log.info({ signal }, 'Shutting down');
  await server.close();
});

try {
  await migrateDatabase(config.DATABASE_URL);
  await server.listen({ host: config.HOST, port: config.PORT, backlog: LISTEN_BACKLOG });
} catch (error) {
  server.log.fatal({ err: error }, 'Starting the server failed');
  process.exit(1);
}
