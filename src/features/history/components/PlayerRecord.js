import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, EmptyState, ListRow, QueryState, SectionLabel } from '../../../components';
import { spacing } from '../../../theme';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useMatchRecords } from '../hooks/useMatchRecords';
import { usePairQuery, useStatisticsQuery } from '../hooks/useStatistics';
import { MatchRecordCard } from './MatchRecordCard';
import { RecordSummary } from './RecordSummary';

const RECENT_MATCH_COUNT = 3;

function HeadToHeadLink({ userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: pair } = usePairQuery(userId);
  const subtitle =
    pair &&
    ['against', 'together']
      .filter((relation) => pair[relation].matchCount > 0)
      .map((relation) => t(`history.headToHead.summary.${relation}`, { ...pair[relation] }))
      .join(' · ');

  return (
    <Card style={styles.linkCard}>
      <ListRow
        icon="sword-cross"
        title={t('history.headToHead.title')}
        subtitle={pair?.matchCount === 0 ? t('history.headToHead.neverMet') : subtitle}
        onPress={() => navigation.push('HeadToHead', { userId })}
      />
    </Card>
  );
}

function RecentMatches({ userId }) {
  const { t } = useTranslation();
  const { query, items: records } = useMatchRecords(userId, {}, RECENT_MATCH_COUNT);
  return (
    <>
      <SectionLabel title={t('history.recentMatches')} />
      <QueryState query={query} skeleton="cards">
        {() => records.map((record) => <MatchRecordCard key={record.id} record={record} />)}
      </QueryState>
    </>
  );
}

/** The results section of a profile. */
export function PlayerRecord({ userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnProfile = useCurrentPlayer().id === userId;
  const query = useStatisticsQuery(userId);

  return (
    <QueryState query={query} skeleton="cards">
      {(statistics) =>
        statistics.matchCount === 0 ? (
          <EmptyState
            icon="history"
            title={t('history.empty.title')}
            message={t(isOwnProfile ? 'history.empty.message' : 'history.empty.otherMessage')}
          />
        ) : (
          <Column gap={spacing.md}>
            <RecordSummary
              statistics={statistics}
              onPress={() => navigation.push('Statistics', { userId })}
            />
            {!isOwnProfile && <HeadToHeadLink userId={userId} />}
            <RecentMatches userId={userId} />
          </Column>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({ linkCard: { paddingVertical: spacing.xs } });
