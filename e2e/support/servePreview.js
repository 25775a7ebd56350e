import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment.js';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/browser');

/**
 * Playwright's global set-up: builds the preview and serves it on loopback. With PREVIEW_URL set to
 * a running preview, it builds nothing.
 */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  const httpServer = express()
    .use(express.static(path.join(PREVIEW_DIRECTORY, 'dist'), { dotfiles: 'allow' }))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${httpServer.address().port}`;
  return () => httpServer.close();
}
