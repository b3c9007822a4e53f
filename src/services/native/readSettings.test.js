import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { readSettings } from './readSettings';

const settingNames = readFileSync('.env.example', 'utf8').match(/^EXPO_PUBLIC_\w+/gm);

beforeEach(() => settingNames.forEach((name) => (process.env[name] = `${name} value`)));
afterEach(() => jest.restoreAllMocks());

test('returns every public setting of .env.example', () => {
  const values = Object.values(readSettings()).flatMap(Object.values);
  expect(values.sort()).toEqual(settingNames.map((name) => `${name} value`).sort());
});

test('names each missing setting', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_SENTRY_DSN = ' ';
  expect(readSettings).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_SENTRY_DSN.');
});

test('does not require the iOS client id on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  delete process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  expect(readSettings).not.toThrow();
});
