import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, QueryState, Row, ShareCardSheet, Text } from '../../../components';
import { spacing } from '../../../theme';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useProgressQuery } from '../hooks/usePoints';
import { PointsHeadline } from './PointsHeadline';
import { ProgressChart } from './ProgressChart';

function RankingCard({ standing, scope }) {
  const player = useCurrentPlayer();
  const query = useProgressQuery(player);
  return (
    <>
      <Row gap={spacing.md}>
        <PlayerAvatar player={player} size={48} ring="accent" />
        <Column gap={0} style={styles.titles}>
          <Text variant="subheading">{player.displayName}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {player.region}
          </Text>
        </Column>
      </Row>
      <QueryState query={query}>
        {(progress) => (
          <Column gap={0}>
            <PointsHeadline
              entry={progress[progress.length - 1]}
              standing={standing}
              scope={scope}
            />
            <ProgressChart progress={progress} />
          </Column>
        )}
      </QueryState>
    </>
  );
}

export function RankingShareSheet({ isVisible, standing, scope, onClose }) {
  const { t } = useTranslation();
  return (
    <ShareCardSheet isVisible={isVisible} title={t('ranking.share')} onClose={onClose}>
      <RankingCard standing={standing} scope={scope} />
    </ShareCardSheet>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
