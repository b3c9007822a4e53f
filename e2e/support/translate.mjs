import { readdirSync, readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import { LANGUAGES } from '../../functions/domain/profile.js';

const i18n = createInstance();
i18n.init({ resources: {}, interpolation: { escapeValue: false } });

for (const language of LANGUAGES) {
  const paths = readdirSync('src', { recursive: true }).filter((path) =>
    path.endsWith(`${language}.json`),
  );
  for (const path of paths) {
    const bundle = JSON.parse(readFileSync(`src/${path}`, 'utf8'));
    i18n.addResourceBundle(language, 'translation', bundle, true);
  }
}

export function getTranslator(language) {
  return i18n.getFixedT(language);
}
