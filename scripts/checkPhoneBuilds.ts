/**
 * Runs every step of the iOS and Android release builds that needs neither platform's SDK:
 * autolinking, codegen, bundling and compilation to Hermes bytecode. The output is in dist/.
 */

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'dist/phone';
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_HOST}-bin/hermesc`;

const RELEASE_SOURCE_PATTERN = /^(index\.js$|app\.json$|src\/|node_modules\/)/;
const DEVELOPMENT_SOURCE_PATTERN =
  /^src\/(testing\/|.*\.test\.)|^node_modules\/(react-dom|react-native-web)\//;

type LinkedLibraries = Record<
  string,
  { platforms: Record<Platform, { libraryName?: string } | null> }
>;

function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

function readJsonFile<TContent>(filePath: string): TContent {
  return JSON.parse(readFileSync(filePath, 'utf8')) as TContent;
}

function listNativeDependencies(): string[] {
  const { dependencies } = readJsonFile<{ dependencies: object }>('package.json');
  return Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(fileName => fileName.endsWith('.podspec')),
  );
}

function checkAutolinking(): LinkedLibraries {
  const output = runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']);
  const libraries = (JSON.parse(output) as { dependencies: LinkedLibraries }).dependencies;
  for (const name of listNativeDependencies()) {
    for (const platform of PLATFORMS) {
      assert.ok(libraries[name]?.platforms[platform], `${name} is not autolinked for ${platform}`);
    }
  }
  console.log(`autolinking: ${Object.keys(libraries).length} libraries on both platforms`);
  return libraries;
}

function checkCodegen(libraries: LinkedLibraries, platform: Platform): void {
  const outputDirectory = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
  const generatedPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  // A specification has the same name on both platforms, and only Android's config states it.
  const specNames = Object.values(libraries).flatMap(
    ({ platforms }) => platforms.android?.libraryName ?? [],
  );
  for (const specName of specNames) {
    assert.ok(
      generatedPaths.some(generatedPath => generatedPath.includes(specName)),
      `codegen wrote no ${platform} file for specification ${specName}`,
    );
  }
  console.log(`${platform} codegen: ${specNames.length} specifications`);
}

/** The source map lists every module of the bundle. */
function listBundledFiles(sourceMapPath: string): string[] {
  return readJsonFile<{ sources: string[] }>(sourceMapPath)
    .sources.filter(source => path.isAbsolute(source))
    .map(source => path.relative('.', source));
}

function checkBundle(platform: Platform): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    // The native builds also leave minification to Hermes.
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/assets-${platform}`,
  ]);

  const bundledFiles = listBundledFiles(`${bundlePath}.map`);
  assert.ok(bundledFiles.includes('src/App.tsx'), `the ${platform} bundle lacks src/App.tsx`);
  const unexpectedFiles = bundledFiles.filter(
    file => !RELEASE_SOURCE_PATTERN.test(file) || DEVELOPMENT_SOURCE_PATTERN.test(file),
  );
  assert.deepEqual(unexpectedFiles, [], `the ${platform} bundle contains development code`);

  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runCommand(HERMES_COMPILER, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const sizeMegabytes = (statSync(bytecodePath).size / 2 ** 20).toFixed(2);
  console.log(
    `${platform} bundle: ${bundledFiles.length} modules, ${sizeMegabytes} MB of bytecode`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const linkedLibraries = checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(linkedLibraries, platform);
  checkBundle(platform);
}
