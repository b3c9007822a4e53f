// Checks android/ and ios/ without an SDK: autolinking, code generation and permission texts.
import assert from 'node:assert/strict';
import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const APPLICATION_ID = 'app.rebond';
const CODEGEN_DIRECTORY = 'build/codegen';

const runCommand = execa({ preferLocal: true, env: { NO_COLOR: '1' } });
const readText = (path) => readFileSync(path, 'utf8');

async function checkReactNativeLinking() {
  const { stdout } = await runCommand`react-native config`;
  const { project, dependencies } = JSON.parse(stdout);
  assert.equal(project.android?.applicationId, APPLICATION_ID);
  assert.equal(project.ios?.xcodeProject.name, 'Rebond.xcodeproj');
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert(platforms.android && platforms.ios, `${name} links on one platform only`);
  }
}

async function checkExpoLinking() {
  const { stdout } = await runCommand`expo-modules-autolinking verify --json`;
  assert.deepEqual(JSON.parse(stdout).duplicates, [], `Duplicate native modules: ${stdout}`);
}

async function checkCodegen() {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  await runCommand`react-native codegen --platform all --outputPath ${CODEGEN_DIRECTORY}`;
}

function checkPermissionTexts() {
  const readKeys = (path) =>
    readText(path)
      .match(/NS\w+UsageDescription/g)
      .sort();
  const expectedKeys = readKeys('ios/Rebond/Info.plist');
  for (const language of ['en', 'fr']) {
    const path = `ios/Rebond/Supporting/${language}.lproj/InfoPlist.strings`;
    assert.deepEqual(readKeys(path), expectedKeys, `${path} and Info.plist have different keys`);
  }
}

function checkReleaseConfiguration() {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  assert(manifest.includes('usesCleartextTraffic="false"'), 'Android allows cleartext traffic');
  assert(manifest.includes('allowBackup="false"'), 'Android backs up app data');
  assert(
    !readText('android/app/build.gradle').includes('signingConfigs.debug'),
    'android/app/build.gradle refers to signingConfigs.debug',
  );
  assert(
    !/<key>NSAllows\w+<\/key>\s*<true\/>/.test(readText('ios/Rebond/Info.plist')),
    'Info.plist allows cleartext traffic',
  );
}

const checks = {
  'React Native autolinking': checkReactNativeLinking,
  'Expo autolinking': checkExpoLinking,
  'Code generation': checkCodegen,
  'Permission texts': checkPermissionTexts,
  'Release configuration': checkReleaseConfiguration,
};

await Promise.all(
  Object.entries(checks).map(async ([name, runCheck]) => {
    try {
      await runCheck();
      console.log(`✓ ${name}`);
    } catch (error) {
      console.error(`✗ ${name}\n${error.message}`);
      process.exitCode = 1;
    }
  }),
);
