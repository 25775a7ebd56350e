// Builds both release bundles with the commands of the Gradle and Xcode builds, and checks them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { resolveModule, runPackageScript } from './runPackageScript.js';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 6_000_000;
// The source map lists each file by its path from the repository's root.
const FORBIDDEN_SOURCE_PATTERN = /^\/(benchmarks|dev|e2e|scripts|server|test)\/|\.test\.jsx?$/;
const EXAMPLE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.wiama.example',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@wiama.example',
  EXPO_PUBLIC_OIDC_ISSUER: 'https://accounts.wiama.example',
  EXPO_PUBLIC_OIDC_CLIENT_ID: 'wiama',
};
const HOST_PLATFORM = `${process.platform}-${process.arch}`;
const HERMES_COMPILERS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function formatSize(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runPackageScript(
    'expo/bin/cli',
    [
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    EXAMPLE_SETTINGS,
  );
  return bundlePath;
}

function checkSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/index.js')) {
    throw new Error(`${bundlePath}.map does not list /index.js, so its paths cannot be checked`);
  }
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} must not include ${forbiddenSources.join(', ')}`);
  }
  console.log(`  JavaScript: ${formatSize(statSync(bundlePath).size)}, ${sources.length} modules`);
}

function checkBytecode(bundlePath) {
  const compiler = HERMES_COMPILERS[HOST_PLATFORM];
  if (!compiler) {
    console.log(`  Bytecode: NOT CHECKED, hermes-compiler has no binary for ${HOST_PLATFORM}`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(resolveModule(`hermes-compiler/hermesc/${compiler}`), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  console.log(`  Bytecode: ${formatSize(size)}, limit ${formatSize(MAX_BYTECODE_BYTES)}`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} has ${size} bytes, above the limit of ${MAX_BYTECODE_BYTES}`);
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  console.log(platform);
  const bundlePath = buildBundle(platform);
  checkSources(bundlePath);
  checkBytecode(bundlePath);
}
