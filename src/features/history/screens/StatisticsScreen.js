import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Header,
  QueryState,
  Screen,
  SectionLabel,
  StatStrip,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { MonthlyMatchesChart } from '../components/MonthlyMatchesChart';
import { RecordSummary } from '../components/RecordSummary';
import { Rivalries } from '../components/Rivalries';
import { ScoreTotalsCard } from '../components/ScoreTotalsCard';
import { UnavailablePlayer } from '../components/UnavailablePlayer';
import { useRefreshResults } from '../hooks/useRefreshResults';
import { useStatisticsQuery } from '../hooks/useStatistics';
import { useVisiblePlayers } from '../hooks/useVisiblePlayers';

function StatisticsSections({ statistics }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { userId, matchCount, currentStreak, bestStreak } = statistics;

  if (matchCount === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('history.empty.title')}
        message={t('history.statistics.empty')}
      />
    );
  }

  const getStreakText = (streak) =>
    t(streak < 0 ? 'history.shortLosses' : 'history.shortWins', { count: Math.abs(streak) });
  return (
    <>
      <RecordSummary statistics={statistics} />
      <StatStrip
        items={[
          { label: t('history.statistics.matchCount'), value: formatNumber(matchCount) },
          { label: t('history.statistics.currentStreak'), value: getStreakText(currentStreak) },
          { label: t('history.statistics.bestStreak'), value: getStreakText(bestStreak) },
        ]}
      />
      <SectionLabel title={t('history.statistics.matchesPerMonth')} />
      <MonthlyMatchesChart userId={userId} />
      <SectionLabel title={t('history.statistics.onCourt')} />
      <ScoreTotalsCard statistics={statistics} />
      <Rivalries userId={userId} />
    </>
  );
}

export function StatisticsScreen() {
  const { t } = useTranslation();
  const getPlayerName = usePlayerName();
  const refreshResults = useRefreshResults();
  const [player] = useVisiblePlayers([useRoute().params?.userId]);
  const query = useStatisticsQuery(player?.id);

  return (
    <Screen
      isScrollable
      onRefresh={refreshResults}
      header={
        <Header title={t('history.statistics.title')} subtitle={player && getPlayerName(player)} />
      }
    >
      {player ? (
        <QueryState query={query} skeleton="cards">
          {(statistics) => <StatisticsSections statistics={statistics} />}
        </QueryState>
      ) : (
        <UnavailablePlayer />
      )}
    </Screen>
  );
}
