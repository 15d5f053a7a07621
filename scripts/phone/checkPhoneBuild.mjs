// Checks the parts of a release build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const require = createRequire(import.meta.url);

const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 6_000_000;
const RELEASE_SETTINGS = {
  NEARISH_API_URL: 'https://api.example.com',
  NEARISH_SUPPORT_EMAIL: 'release-check@example.com',
  MAPBOX_ACCESS_TOKEN: 'pk.release-check',
};
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
    os.platform()
  ],
  'hermesc',
);

/** Resolves to the standard output; rejects on a non-zero exit code. */
async function runCommand(file, args, env = {}) {
  const { stdout } = await promisify(execFile)(file, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
  });
  return stdout;
}

function runReactNative(command, options = {}, env = {}) {
  const args = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  const cliPath = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
  return runCommand(process.execPath, [cliPath, command, ...args], env);
}

async function readJson(...pathSegments) {
  return JSON.parse(await fs.readFile(path.join(...pathSegments), 'utf8'));
}

/** Returns the package.json of each dependency that has a podspec. */
async function listNativePackages() {
  const { dependencies } = await readJson(PROJECT_ROOT, 'package.json');
  const packages = [];
  for (const name of Object.keys(dependencies)) {
    const directory = path.join(PROJECT_ROOT, 'node_modules', name);
    const fileNames = await fs.readdir(directory);
    if (
      name !== 'react-native' &&
      fileNames.some(fileName => fileName.endsWith('.podspec'))
    ) {
      packages.push(await readJson(directory, 'package.json'));
    }
  }
  return packages;
}

const nativePackages = await listNativePackages();
const temporaryDirectory = await fs.mkdtemp(
  path.join(os.tmpdir(), 'nearish-phone-'),
);

async function checkAutolinking() {
  const { dependencies, project } = JSON.parse(await runReactNative('config'));
  assert.equal(project.android.packageName, 'app.nearish');
  assert.ok(project.ios, 'The iOS project was not detected.');
  for (const { name } of nativePackages) {
    for (const platform of PLATFORMS) {
      assert.ok(
        dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}.`,
      );
    }
  }
  console.log(
    `Autolinking: ${nativePackages.length} libraries on both platforms`,
  );
}

async function checkCodegen() {
  const outputPath = path.join(temporaryDirectory, 'codegen');
  // Codegen does not delete its own temporary files.
  await runReactNative(
    'codegen',
    { platform: 'all', outputPath },
    { TMPDIR: temporaryDirectory },
  );
  const files = await fs.readdir(outputPath, { recursive: true });
  const specNames = nativePackages.flatMap(
    ({ codegenConfig }) => codegenConfig?.name ?? [],
  );
  for (const specName of specNames) {
    for (const platform of PLATFORMS) {
      assert.ok(
        files.some(file => file.includes(platform) && file.includes(specName)),
        `Codegen wrote no ${platform} file for ${specName}.`,
      );
    }
  }
  console.log(`Codegen: ${specNames.length} specs on both platforms`);
}

async function checkBundleContents(bundlePath) {
  const { sources } = await readJson(`${bundlePath}.map`);
  const unexpectedSources = sources
    .map(source =>
      path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
    )
    .filter(source =>
      /^(dev|e2e)\/|^src\/(.+\/)?testing\/|^node_modules\/react-native-web\//.test(
        source,
      ),
    );
  assert.deepEqual(
    unexpectedSources,
    [],
    `${bundlePath} contains development code: ${unexpectedSources}`,
  );
  const bundle = await fs.readFile(bundlePath, 'utf8');
  for (const [name, value] of Object.entries(RELEASE_SETTINGS)) {
    assert.ok(
      bundle.includes(value),
      `${name} is not inlined in ${bundlePath}.`,
    );
  }
}

/** Uses the Metro and hermesc options of Gradle's and Xcode's release builds. */
async function checkReleaseBundle(platform) {
  const bundlePath = path.join(temporaryDirectory, `${platform}.bundle`);
  const bytecodePath = `${bundlePath}.hbc`;
  await runReactNative(
    'bundle',
    {
      platform,
      dev: false,
      minify: false,
      'entry-file': 'index.js',
      'bundle-output': bundlePath,
      'sourcemap-output': `${bundlePath}.map`,
      'assets-dest': path.join(temporaryDirectory, `${platform}-assets`),
      'max-workers': Math.ceil(os.availableParallelism() / PLATFORMS.length),
    },
    RELEASE_SETTINGS,
  );
  await checkBundleContents(bundlePath);
  await runCommand(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = await fs.stat(bytecodePath);
  console.log(`Bytecode for ${platform}: ${(size / 1e6).toFixed(2)} MB`);
  assert.ok(
    size <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
  );
}

const results = await Promise.allSettled([
  checkAutolinking(),
  checkCodegen(),
  ...PLATFORMS.map(checkReleaseBundle),
]);
await fs.rm(temporaryDirectory, { recursive: true });

for (const { reason } of results.filter(
  ({ status }) => status === 'rejected',
)) {
  console.error(reason.stdout ?? '', reason.message);
  process.exitCode = 1;
}
