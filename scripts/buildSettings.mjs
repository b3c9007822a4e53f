// Gives Gradle and Xcode the settings of .env.example, from the environment or from .env.
//   node scripts/buildSettings.mjs get <name>        prints one value, empty when unset
//   node scripts/buildSettings.mjs check <platform>  fails unless a release can be built
// Paths are relative to the working directory, which is the repository root.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const OTHER_PLATFORM_PATTERNS = { android: /(^|_)IOS_/, ios: /(^|_)ANDROID_/ };
const ANDROID_DEBUG_KEY_ALIAS = 'androiddebugkey';

function exitWithError(message) {
  // Xcode lists a line with this prefix as a build error.
  console.error(`error: ${message}`);
  process.exit(1);
}

function checkReleaseSettings(platform) {
  const missingNames = Object.keys(parseEnv(readFileSync('.env.example', 'utf8'))).filter(
    (name) => !OTHER_PLATFORM_PATTERNS[platform].test(name) && !process.env[name]?.trim(),
  );
  if (missingNames.length > 0) {
    exitWithError(`Missing ${platform} settings: ${missingNames.join(', ')}. See .env.example.`);
  }
  const keyAlias = process.env.ANDROID_KEY_ALIAS;
  if (platform === 'android' && keyAlias.toLowerCase() === ANDROID_DEBUG_KEY_ALIAS) {
    exitWithError(`A release cannot use the debug key: ANDROID_KEY_ALIAS=${keyAlias}`);
  }
}

if (existsSync('.env')) process.loadEnvFile('.env');

const [command, argument] = process.argv.slice(2);
if (command === 'get' && argument) {
  process.stdout.write(process.env[argument] ?? '');
} else if (command === 'check' && Object.hasOwn(OTHER_PLATFORM_PATTERNS, argument)) {
  checkReleaseSettings(argument);
} else {
  exitWithError('Usage: buildSettings.mjs get <name> | check <android|ios>');
}
