import { fileURLToPath } from 'node:url';
import { transformFileAsync } from '@babel/core';

const ROOT_URL = new URL('..', import.meta.url);
const DATABASE_URL = new URL('src/database/', ROOT_URL);

/** Node's `load` hook. It compiles src/database with the app's Babel configuration. */
export async function load(url, context, nextLoad) {
  if (!url.startsWith(DATABASE_URL.href)) {
    return nextLoad(url, context);
  }
  const { code } = await transformFileAsync(fileURLToPath(url), {
    root: fileURLToPath(ROOT_URL),
    caller: { name: 'node', supportsStaticESM: true },
  });
  return { format: 'module', source: code, shortCircuit: true };
}
