import { runImportCommand } from './importing/importCommand';

function getDatabaseUrl(): string {
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is not set');
  return process.env.DATABASE_URL;
}

process.exitCode = await runImportCommand(process.argv.slice(2), getDatabaseUrl);
