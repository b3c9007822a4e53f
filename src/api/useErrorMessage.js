import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorReason } from './errors';

export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback(
    (error) => t([`errors.${getErrorReason(error)}`, 'errors.unknown'], { ...error.values }),
    [t],
  );
}
