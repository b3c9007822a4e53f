import { LANGUAGES } from '@rebond/functions/domain/profile';
import { useTranslation } from 'react-i18next';
import { createFormatters } from './createFormatters';

const FORMATTERS = Object.fromEntries(
  LANGUAGES.map((language) => [language, createFormatters(language)]),
);

export function useFormat() {
  return FORMATTERS[useTranslation().i18n.language];
}
