import { LANGUAGES } from '@rebond/functions/domain/profile';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { object, string } from 'yup';
import { createScopedStorage } from '../api/scopedStorage';
import { applyLanguage } from '../i18n';
import { useServices } from '../services/ServicesProvider';

export const APPEARANCE_OPTIONS = ['system', 'light', 'dark'];
export const LANGUAGE_OPTIONS = ['system', ...LANGUAGES];

const STORAGE_NAME = 'preferences';
const DEFAULT_PREFERENCES = { appearance: 'system', language: 'system' };
const preferencesSchema = object({
  appearance: string().required().oneOf(APPEARANCE_OPTIONS),
  language: string().required().oneOf(LANGUAGE_OPTIONS),
});

export const PreferencesContext = createContext(null);

/** The appearance and language of this phone. Renders its children once they are loaded. */
export function PreferencesProvider({ children }) {
  const { storage } = useServices();
  const deviceStorage = useMemo(() => createScopedStorage(storage, 'device'), [storage]);
  const [preferences, setPreferences] = useState(null);

  useEffect(() => {
    deviceStorage
      .read(STORAGE_NAME, preferencesSchema)
      .catch(() => null)
      .then((storedPreferences) => {
        const initialPreferences = storedPreferences ?? DEFAULT_PREFERENCES;
        applyLanguage(initialPreferences.language);
        setPreferences(initialPreferences);
      });
  }, [deviceStorage]);

  const value = useMemo(() => {
    function updatePreferences(changes) {
      const nextPreferences = { ...preferences, ...changes };
      applyLanguage(nextPreferences.language);
      setPreferences(nextPreferences);
      return deviceStorage.write(STORAGE_NAME, nextPreferences);
    }
    return { ...preferences, updatePreferences };
  }, [deviceStorage, preferences]);

  return preferences && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences() {
  return useContext(PreferencesContext);
}
