import fs from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Parses the JSON file `specifier` of a package. An import would keep it in memory permanently. */
export function readPackageData(specifier) {
  return JSON.parse(fs.readFileSync(require.resolve(specifier), 'utf8'));
}
