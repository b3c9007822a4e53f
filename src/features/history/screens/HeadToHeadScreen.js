import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Header,
  PagedList,
  Screen,
  SegmentedControl,
} from '../../../components';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { HeadToHeadCard } from '../components/HeadToHeadCard';
import { MatchRecordCard } from '../components/MatchRecordCard';
import { UnavailablePlayer } from '../components/UnavailablePlayer';
import { RELATION_PARAMETERS } from '../hooks/useHistoryMonths';
import { useMatchRecords } from '../hooks/useMatchRecords';
import { useRefreshResults } from '../hooks/useRefreshResults';
import { usePairQuery } from '../hooks/useStatistics';
import { useVisiblePlayers } from '../hooks/useVisiblePlayers';

const RELATIONS = ['against', 'together'];

function SharedMatches({ player, relation, onChangeRelation }) {
  const { t } = useTranslation();
  const currentPlayer = useCurrentPlayer();
  const getPlayerName = usePlayerName();
  const refreshResults = useRefreshResults();
  const { data: pair } = usePairQuery(player.id);
  const { query, items } = useMatchRecords(currentPlayer.id, {
    [RELATION_PARAMETERS[relation]]: player.id,
  });

  return (
    <PagedList
      query={query}
      items={items}
      renderItem={({ item }) => <MatchRecordCard record={item} />}
      skeleton="cards"
      onRefresh={refreshResults}
      header={
        <>
          <SegmentedControl
            options={RELATIONS.map((value) => ({ value, label: t(`history.relations.${value}`) }))}
            value={relation}
            onChange={onChangeRelation}
          />
          {pair?.[relation].matchCount > 0 && (
            <HeadToHeadCard player={player} relation={relation} record={pair[relation]} />
          )}
        </>
      }
      empty={
        <EmptyState
          icon={relation === 'against' ? 'sword-cross' : 'handshake'}
          title={t('history.empty.title')}
          message={t(`history.headToHead.empty.${relation}`, {
            name: getPlayerName(player, 'first'),
          })}
        />
      }
    />
  );
}

export function HeadToHeadScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, relation: requestedRelation } = useRoute().params ?? {};
  const relation = RELATIONS.includes(requestedRelation) ? requestedRelation : RELATIONS[0];
  const getPlayerName = usePlayerName();
  const isOwnId = useCurrentPlayer().id === userId;
  const [player] = useVisiblePlayers([isOwnId ? null : userId]);

  return (
    <Screen
      header={
        <Header title={t('history.headToHead.title')} subtitle={player && getPlayerName(player)} />
      }
      footer={
        player && (
          <Button
            label={t('history.headToHead.invite')}
            onPress={() =>
              navigation.push('MatchEditor', {
                inviteeId: userId,
                isOpponent: relation === 'against',
              })
            }
          />
        )
      }
    >
      {player ? (
        <SharedMatches
          player={player}
          relation={relation}
          onChangeRelation={(value) => navigation.setParams({ relation: value })}
        />
      ) : (
        <UnavailablePlayer />
      )}
    </Screen>
  );
}
