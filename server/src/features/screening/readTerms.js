import fs from 'node:fs';
import path from 'node:path';

/** Returns the content of `terms/<name>.json`. docs/moderation.md describes the format. */
export function readTerms(name) {
  const filePath = path.join(import.meta.dirname, 'terms', `${name}.json`);
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}
