import { readdirSync, readFileSync } from 'node:fs';
import { i18n } from '.';

const PLURAL_SUFFIX = /_(ordinal_)?(zero|one|two|few|many|other)$/;

function listKeys(section, prefix = '') {
  return Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [prefix + name.replace(PLURAL_SUFFIX, '')]
      : listKeys(value, `${prefix}${name}.`),
  );
}

const getKeys = (language) => new Set(listKeys(i18n.getResourceBundle(language, 'translation')));

function findInSources(directories, pattern) {
  return directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'))
      .flatMap((path) => [...readFileSync(`${directory}/${path}`, 'utf8').matchAll(pattern)])
      .map(([, capturedText]) => capturedText),
  );
}

function findMissingKeys(usedKeys) {
  const keys = [...getKeys('en')];
  const isDefined = (usedKey) =>
    keys.some(
      (key) => key === usedKey || key.startsWith(`${usedKey}_`) || key.startsWith(`${usedKey}.`),
    );
  return usedKeys.filter((usedKey) => !isDefined(usedKey));
}

test('French and English have the same keys', () => {
  expect(getKeys('fr')).toEqual(getKeys('en'));
});

test('every key written in the code has a text', () => {
  expect(findMissingKeys(findInSources(['src'], /\bt\(\s*'([\w.]+)'/g))).toEqual([]);
});

test('every error reason has a text', () => {
  const directories = ['src', 'functions/src', 'functions/domain'];
  const reasons = findInSources(directories, /new AppError\(\s*'(\w+)'/g);
  expect(findMissingKeys(reasons.map((reason) => `errors.${reason}`))).toEqual([]);
});
