import { useNavigation } from '@react-navigation/native';
import { INITIAL_POINTS } from '@rebond/functions/domain/elo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, ListRow, PagedList, Screen, SectionLabel } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useRefreshResults } from '../../history/hooks/useRefreshResults';
import { useStatisticsQuery } from '../../history/hooks/useStatistics';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { ExplanationSheet } from '../components/ExplanationSheet';
import { Milestones } from '../components/Milestones';
import { PointsChangeRow } from '../components/PointsChangeRow';
import { usePointsHistory } from '../hooks/usePoints';

export function PointsHistoryScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const refreshResults = useRefreshResults();
  const { data: statistics } = useStatisticsQuery(useCurrentPlayer().id);
  const { query, items: changes } = usePointsHistory();
  const [explainedMatchId, setExplainedMatchId] = useState(null);
  const hasReachedStart = changes[changes.length - 1]?.sequence === 1;

  return (
    <Screen header={<Header title={t('ranking.history.title')} />}>
      <PagedList
        query={query}
        items={changes}
        renderItem={({ item }) => (
          <PointsChangeRow change={item} onPress={() => setExplainedMatchId(item.matchId)} />
        )}
        gap={10}
        onRefresh={refreshResults}
        header={
          statistics?.personalBest && (
            <>
              <Milestones statistics={statistics} onSelect={setExplainedMatchId} />
              <SectionLabel title={t('ranking.history.allChanges')} />
            </>
          )
        }
        footer={
          hasReachedStart && (
            <ListRow
              icon="flag-checkered"
              title={t('ranking.startingPoints')}
              trailing={t('ranking.points', { points: formatNumber(INITIAL_POINTS) })}
            />
          )
        }
        empty={
          <EmptyState
            icon="chart-line"
            title={t('ranking.unranked.title')}
            actionLabel={t('ranking.unranked.action')}
            onAction={() => navigation.push('MatchEditor')}
          />
        }
      />
      <ExplanationSheet
        matchId={explainedMatchId}
        loadedChanges={changes}
        onClose={() => setExplainedMatchId(null)}
      />
    </Screen>
  );
}
