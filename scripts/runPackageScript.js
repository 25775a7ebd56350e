import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const { resolve: resolveModule } = createRequire(import.meta.url);

/** Runs the Node script that `specifier` resolves to and returns its output. Throws if it fails. */
export function runPackageScript(specifier, scriptArguments, environment = {}) {
  return execFileSync(process.execPath, [resolveModule(specifier), ...scriptArguments], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
