import { spawn } from 'node:child_process';
import path from 'node:path';

/**
 * Starts the production entry point `fileName` on the database and media directory of the test
 * `server`. `settings` overrides environment variables. The caller kills the process.
 */
export function spawnEntryPoint({ context: { config }, url }, fileName, settings) {
  const env = {
    ...process.env,
    DATABASE_URL: config.databaseUrl,
    TOKEN_SECRET: config.tokenSecret,
    SUBJECT_HASH_SECRET: config.subjectHashSecret,
    MEDIA_DIRECTORY: config.mediaDirectory,
    OIDC_ISSUER: url,
    OIDC_CLIENT_ID: 'wiama-app',
    PORT: '0',
    RUN_JOB_WORKERS: 'false',
    ...settings,
  };
  return spawn(process.execPath, [path.join(import.meta.dirname, '../../src', fileName)], { env });
}
