import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, QueryState, Sheet } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { Scoreboard } from '../../matches/components/Scoreboard';
import { usePointsChangeQuery } from '../hooks/usePoints';
import { PointsExplanation } from './PointsExplanation';

/** Explains the signed-in player's points for `matchId`. It is closed while `matchId` is null. */
export function ExplanationSheet({ matchId, loadedChanges, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const query = usePointsChangeQuery(matchId, loadedChanges);

  function openMatch() {
    onClose();
    navigation.push('MatchDetail', { matchId });
  }

  return (
    <Sheet
      isVisible={Boolean(matchId)}
      title={t('ranking.explanation.title')}
      subtitle={
        query.data &&
        t('ranking.explanation.subtitle', {
          date: formatDate(query.data.at, 'dateYear'),
          venue: query.data.venueText,
        })
      }
      footer={
        <Button
          variant="secondary"
          label={t('ranking.explanation.openMatch')}
          onPress={openMatch}
        />
      }
      onClose={onClose}
    >
      <QueryState query={query} skeleton="cards">
        {(change) => (
          <>
            <Card>
              <Scoreboard
                teamA={[change.userId, change.partnerId]}
                teamB={change.opponentIds}
                sets={change.sets}
                winner={change.isWin ? 'A' : 'B'}
              />
            </Card>
            <PointsExplanation change={change} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
