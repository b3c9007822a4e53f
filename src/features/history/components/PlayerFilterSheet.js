import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  QueryState,
  SearchField,
  SegmentedControl,
  Sheet,
} from '../../../components';
import { PlayerRow } from '../../players/components/PlayerRow';
import { usePlayerSearch } from '../../players/hooks/usePlayerSearch';
import { RELATION_PARAMETERS } from '../hooks/useHistoryMonths';
import { useFrequentPlayersQuery } from '../hooks/useStatistics';
import { useVisiblePairs } from '../hooks/useVisiblePlayers';

function PlayerOptions({ query, options, onSelect }) {
  const { t } = useTranslation();
  return (
    <QueryState query={query}>
      {() =>
        options.length === 0 ? (
          <EmptyState icon="account-search" title={t('history.filters.noPlayer')} />
        ) : (
          <Column gap={0}>
            {options.map(({ player, subtitle }) => (
              <PlayerRow
                key={player.id}
                player={player}
                subtitle={subtitle}
                hasChevron={false}
                onPress={() => onSelect(player.id)}
              />
            ))}
          </Column>
        )
      }
    </QueryState>
  );
}

function FrequentPlayers({ relation, onSelect }) {
  const { t } = useTranslation();
  const query = useFrequentPlayersQuery();
  const getMatchCount = (pair) => (relation === 'any' ? pair : pair[relation]).matchCount;
  const options = useVisiblePairs(query.data ?? [])
    .filter((pair) => getMatchCount(pair) > 0)
    .sort((left, right) => getMatchCount(right) - getMatchCount(left))
    .map((pair) => ({
      player: pair.player,
      subtitle: t('history.matches', { count: getMatchCount(pair) }),
    }));
  return <PlayerOptions query={query} options={options} onSelect={onSelect} />;
}

function SearchedPlayers({ queryText, onSelect }) {
  const { query, players } = usePlayerSearch(queryText);
  const options = players.map((player) => ({ player }));
  return <PlayerOptions query={query} options={options} onSelect={onSelect} />;
}

function PlayerPicker({ onSelect }) {
  const { t } = useTranslation();
  const [relation, setRelation] = useState('any');
  const [queryText, setQueryText] = useState('');
  const selectPlayer = (id) => onSelect({ id, relation });

  return (
    <>
      <SegmentedControl
        options={Object.keys(RELATION_PARAMETERS).map((value) => ({
          value,
          label: t(`history.relations.${value}`),
        }))}
        value={relation}
        onChange={setRelation}
      />
      <SearchField
        placeholder={t('history.filters.searchPlayer')}
        value={queryText}
        onChangeText={setQueryText}
      />
      {queryText.trim() === '' ? (
        <FrequentPlayers relation={relation} onSelect={selectPlayer} />
      ) : (
        <SearchedPlayers queryText={queryText} onSelect={selectPlayer} />
      )}
    </>
  );
}

export function PlayerFilterSheet({ isVisible, onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet isTall isVisible={isVisible} title={t('history.filters.player')} onClose={onClose}>
      <PlayerPicker onSelect={onSelect} />
    </Sheet>
  );
}
