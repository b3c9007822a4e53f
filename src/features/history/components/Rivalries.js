import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, QueryState, SectionLabel } from '../../../components';
import { spacing } from '../../../theme';
import { PlayerRow } from '../../players/components/PlayerRow';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useRecordText } from '../hooks/useRecordText';
import { useRivalriesQuery } from '../hooks/useStatistics';
import { useVisiblePairs } from '../hooks/useVisiblePlayers';

const SHOWN_PLAYER_COUNT = 3;

function PairList({ title, pairs, relation }) {
  const navigation = useNavigation();
  const getRecordText = useRecordText();
  const currentPlayer = useCurrentPlayer();
  const shownPairs = useVisiblePairs(pairs).slice(0, SHOWN_PLAYER_COUNT);

  function openPair({ userId, otherUserId }) {
    if (userId === currentPlayer.id) {
      navigation.push('HeadToHead', { userId: otherUserId, relation });
    } else {
      navigation.push('Player', { userId: otherUserId });
    }
  }

  if (shownPairs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={title} />
      <Card style={styles.card}>
        {shownPairs.map((pair) => (
          <PlayerRow
            key={pair.id}
            player={pair.player}
            subtitle={getRecordText(pair[relation])}
            onPress={() => openPair(pair)}
          />
        ))}
      </Card>
    </>
  );
}

/** The partners with whom `userId` won most, and the opponents who beat them most. */
export function Rivalries({ userId }) {
  const { t } = useTranslation();
  const query = useRivalriesQuery(userId);
  return (
    <QueryState query={query}>
      {({ partners, opponents }) => (
        <>
          <PairList title={t('history.statistics.partners')} pairs={partners} relation="together" />
          <PairList
            title={t('history.statistics.opponents')}
            pairs={opponents}
            relation="against"
          />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
