// Builds the production bundles into build/bundles/, compiles them to Hermes bytecode and fails
// when one holds development code. With --optimize, the bytecode has the size of a release's, and
// takes minutes longer to compile.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs, parseEnv } from 'node:util';
import { execa } from 'execa';
import { findDevelopmentSources, getLargestPackages } from './bundleSources.mjs';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const OUTPUT_DIRECTORY = 'build/bundles';
// Metro caches in the temporary directory, with the settings inlined. A cache of its own keeps the
// example settings out of a real release, and is reused by the next run.
const CACHE_DIRECTORY = path.resolve('build/cache');
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const { optimize } = parseArgs({ options: { optimize: { type: 'boolean' } } }).values;
const exampleSettings = Object.fromEntries(
  Object.keys(parseEnv(readFileSync('.env.example', 'utf8'))).map((name) => [name, 'example']),
);
const runCommand = execa({
  preferLocal: true,
  env: {
    ...exampleSettings,
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    TMPDIR: CACHE_DIRECTORY,
  },
});

const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

async function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  await runCommand`expo export:embed --platform ${platform} --dev false --minify false
    --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map
    --max-workers 1`;

  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = findDevelopmentSources(sourceMap, process.cwd());
  if (developmentSources.length > 0) {
    throw new Error(`The bundle holds development code:\n${developmentSources.join('\n')}`);
  }

  // As in a release build, the debug information goes to the source map.
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  await runCommand`${hermescPath} ${optimize ? '-O' : '-O0'} -w -emit-binary -output-source-map
    -out ${bytecodePath} ${bundlePath}`;

  const size = formatMegabytes(statSync(bytecodePath).size);
  console.log(`✓ ${platform}: ${size} of ${optimize ? 'optimized' : 'unoptimized'} bytecode`);
  for (const { name, byteCount } of getLargestPackages(sourceMap, 5)) {
    console.log(`    ${formatMegabytes(byteCount)} of source  ${name}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
mkdirSync(CACHE_DIRECTORY, { recursive: true });
// A build uses one core, so both platforms build at once.
await Promise.all(
  ['android', 'ios'].map((platform) =>
    checkBundle(platform).catch((error) => {
      console.error(`✗ ${platform}\n${error.message}`);
      process.exitCode = 1;
    }),
  ),
);
