import { spawn } from 'node:child_process';
import path from 'node:path';

/**
 * Returns the environment of a process on the database and media directory of the test `server`.
 * `settings` overrides variables.
 */
export function createProcessEnvironment({ context: { config }, url }, settings) {
  return {
    ...process.env,
    DATABASE_URL: config.databaseUrl,
    TOKEN_SECRET: config.tokenSecret,
    SUBJECT_HASH_SECRET: config.subjectHashSecret,
    MEDIA_DIRECTORY: config.mediaDirectory,
    S3_BUCKET: undefined,
    OIDC_ISSUER: url,
    OIDC_CLIENT_ID: 'wiama-app',
    HOST: '127.0.0.1',
    PORT: '0',
    RUN_JOB_WORKERS: 'false',
    ...settings,
  };
}

/** Starts the production entry point `fileName` in that environment. The caller kills it. */
export function spawnEntryPoint(server, fileName, settings, commandArguments = []) {
  const filePath = path.join(import.meta.dirname, '../../src', fileName);
  return spawn(process.execPath, [filePath, ...commandArguments], {
    env: createProcessEnvironment(server, settings),
  });
}
