// Runs the steps of the Gradle and Xcode builds that need no SDK: autolinking and codegen.
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runPackageScript } from './runPackageScript.js';

const OUTPUT_DIRECTORY = 'build/native';
const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const PERMISSION_PATTERN = /<uses-permission\s+android:name="([^"]+)"/g;

function readPackage(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function assertEmpty(names, message) {
  if (names.length > 0) {
    throw new Error(`${message}: ${names.join(', ')}`);
  }
}

function runAutolinking(command, platform) {
  return JSON.parse(
    runPackageScript('expo/bin/autolinking', [command, '--json', `--platform=${platform}`]),
  );
}

function hasNativeCode(packageName, platform) {
  return [platform, `native/${platform}`].some(directory =>
    existsSync(path.join('node_modules', packageName, directory)),
  );
}

function checkAutolinking(platform, { config, expoModules }) {
  const linkedNames = new Set([
    ...Object.keys(config.dependencies),
    ...expoModules.map(({ packageName }) => packageName),
  ]);
  const unlinkedNames = Object.keys(readPackage('.').dependencies).filter(
    name => hasNativeCode(name, platform) && !linkedNames.has(name),
  );
  assertEmpty(unlinkedNames, `Autolinking for ${platform} omits`);
  console.log(`  Autolinking: ${linkedNames.size} packages`);
}

function checkCodegen(platform, { config }) {
  // Codegen reads the linked libraries from this file, which `pod install` writes in a real build.
  const outputDirectory = path.resolve(OUTPUT_DIRECTORY, platform);
  const configPath = path.join(outputDirectory, 'build/generated/autolinking/autolinking.json');
  mkdirSync(path.dirname(configPath), { recursive: true });
  writeFileSync(configPath, JSON.stringify(config));

  runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${config.root}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);

  const generatedPaths = readdirSync(outputDirectory, { recursive: true });
  const specNames = Object.values(config.dependencies)
    .flatMap(({ root }) => readPackage(root).codegenConfig ?? [])
    .filter(({ includesGeneratedCode }) => !includesGeneratedCode)
    .map(({ name }) => name);
  const missingNames = specNames.filter(name => !generatedPaths.some(file => file.includes(name)));
  assertEmpty(missingNames, `Codegen for ${platform} generated nothing for`);
  console.log(`  Codegen: ${specNames.length} libraries`);
}

function readPermissions(manifestPath) {
  const matches = readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN);
  return [...matches].map(([, permission]) => permission);
}

/** Gradle merges each library's permissions into the app, so an upgrade can add one unnoticed. */
function checkAndroidPermissions({ config, expoModules }) {
  const libraryProjects = [
    ...Object.values(config.dependencies).map(({ platforms }) => platforms.android),
    ...expoModules.flatMap(({ projects }) => projects),
  ];
  const libraryPermissions = new Set(
    libraryProjects
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap(readPermissions),
  );
  const appPermissions = readPermissions(APP_MANIFEST_PATH);
  const unlistedNames = [...libraryPermissions].filter(name => !appPermissions.includes(name));
  assertEmpty(unlistedNames, `${APP_MANIFEST_PATH} must declare or remove`);
  console.log(`  Permissions: ${libraryPermissions.size} from libraries, each declared or removed`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of ['ios', 'android']) {
  console.log(platform);
  const libraries = {
    config: runAutolinking('react-native-config', platform),
    expoModules: runAutolinking('resolve', platform === 'ios' ? 'apple' : platform).modules,
  };
  checkAutolinking(platform, libraries);
  checkCodegen(platform, libraries);
  if (platform === 'android') {
    checkAndroidPermissions(libraries);
  }
}
