import { useTranslation } from 'react-i18next';

/** Returns `getRecordText(record)`: "27 wins · 15 losses". */
export function useRecordText() {
  const { t } = useTranslation();
  return function getRecordText({ winCount, lossCount }) {
    const wins = t('history.wins', { count: winCount });
    return `${wins} · ${t('history.losses', { count: lossCount })}`;
  };
}
