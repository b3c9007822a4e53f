import { listYears, RECENT_MONTH_COUNTS } from '@rebond/functions/domain/history/periods';
import { useTranslation } from 'react-i18next';
import { Chip, Row, SectionLabel, Sheet } from '../../../components';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useCurrentMonth } from '../hooks/useCurrentMonth';
import { useMonthsQuery } from '../hooks/useStatistics';

export function getPeriodLabel(t, { year, monthCount }) {
  return year ? String(year) : t('history.filters.recentMonths', { count: monthCount });
}

function PeriodChips({ periods, onSelect }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {periods.map((period) => (
        <Chip
          key={period.year ?? period.monthCount}
          label={getPeriodLabel(t, period)}
          onPress={() => onSelect(period)}
        />
      ))}
    </Row>
  );
}

export function PeriodFilterSheet({ isVisible, onSelect, onClose }) {
  const { t } = useTranslation();
  const { id: userId } = useCurrentPlayer();
  const currentMonth = useCurrentMonth();
  const { data: months } = useMonthsQuery({ userId, monthCount: 1 }, { enabled: isVisible });
  const years = listYears(months?.[0]?.month ?? currentMonth, currentMonth);

  return (
    <Sheet isVisible={isVisible} title={t('history.filters.period')} onClose={onClose}>
      <PeriodChips
        periods={RECENT_MONTH_COUNTS.map((monthCount) => ({ monthCount }))}
        onSelect={onSelect}
      />
      <SectionLabel title={t('history.filters.byYear')} />
      <PeriodChips periods={years.map((year) => ({ year }))} onSelect={onSelect} />
    </Sheet>
  );
}
