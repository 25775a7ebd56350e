import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment.js';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/browser');

/** Builds the preview in `directory`, and serves it on loopback. */
export async function startPreview(directory) {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: directory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  const httpServer = express()
    .use(express.static(path.join(directory, 'dist'), { dotfiles: 'allow' }))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return { url: `http://127.0.0.1:${httpServer.address().port}`, close: () => httpServer.close() };
}

/** Playwright's global set-up. With PREVIEW_URL set to a running preview, it builds nothing. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const preview = await startPreview(PREVIEW_DIRECTORY);
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
