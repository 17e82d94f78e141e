// Builds the iOS and Android release bundles into build/bundles/, compiles them to Hermes bytecode,
// and fails if one contains a development-only source. Usage: check-bundles.mjs [entry file]
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PROJECT_ROOT = path.join(import.meta.dirname, '..');
const ENTRY_FILE = path.resolve(PROJECT_ROOT, process.argv[2] ?? 'index.ts');
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };

// Matched against paths relative to the project root.
const FORBIDDEN_SOURCES = [/^(dev|e2e|test)\//, /(^|\/)node_modules\/(react-native-web|sql\.js)\//];

const projectRequire = createRequire(import.meta.url);

function buildBundle(platform, bundlePath) {
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--entry-file': ENTRY_FILE,
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.dirname(bundlePath),
  };
  execFileSync(
    process.execPath,
    [projectRequire.resolve('expo/bin/cli'), 'export:embed', ...Object.entries(options).flat()],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      stdio: 'inherit',
    }
  );
}

function compileBundle(bundlePath) {
  const reactNativeRequire = createRequire(projectRequire.resolve('react-native/package.json'));
  const hermescPath = path.join(
    path.dirname(reactNativeRequire.resolve('hermes-compiler/package.json')),
    'hermesc',
    HERMESC_DIRECTORIES[process.platform],
    'hermesc'
  );
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath], {
    stdio: 'inherit',
  });
}

/** Returns the sources of the bundle's index map, relative to the project root. */
function listSources(bundlePath) {
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sections.flatMap(section => section.map.sources).map(source => source.replace(/^\//, ''));
}

function checkSources(platform, sources) {
  // Without this check, a change of path format would make FORBIDDEN_SOURCES match nothing.
  const entrySource = path.relative(PROJECT_ROOT, ENTRY_FILE);
  if (!sources.includes(entrySource)) {
    throw new Error(`The ${platform} source map does not list the entry file ${entrySource}.`);
  }
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCES.some(pattern => pattern.test(source))
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development-only sources:\n${forbiddenSources.join('\n')}`
    );
  }
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build/bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath);
  const sources = listSources(bundlePath);
  checkSources(platform, sources);
  compileBundle(bundlePath);
  console.log(`${platform}: compiled ${sources.length} sources, none development-only.`);
}
