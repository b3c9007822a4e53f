import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../../../components';

/** `value` is 'upcoming' or 'past'. */
export function PeriodTabs({ value, onChange }) {
  const { t } = useTranslation();
  const options = ['upcoming', 'past'].map((period) => ({
    value: period,
    label: t(`schedule.tabs.${period}`),
  }));
  return <UnderlineTabs options={options} value={value} onChange={onChange} />;
}
