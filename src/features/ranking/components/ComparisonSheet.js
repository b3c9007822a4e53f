import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearchText } from '@rebond/functions/domain/searchText';
import { Column, EmptyState, SearchField, Sheet } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { PlayerRow } from '../../players/components/PlayerRow';

const MAX_ROW_COUNT = 30;

/** Chooses one of `friends`, the entries of the Friends board. */
export function ComparisonSheet({ isVisible, friends, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [queryText, setQueryText] = useState('');
  const shownFriends = friends
    .filter(({ displayName }) => matchesSearchText(displayName, queryText))
    .slice(0, MAX_ROW_COUNT);

  function selectFriend({ id }) {
    onSelect(id);
    onClose();
  }

  return (
    <Sheet isTall isVisible={isVisible} title={t('ranking.compare.title')} onClose={onClose}>
      <SearchField
        placeholder={t('ranking.compare.search')}
        value={queryText}
        onChangeText={setQueryText}
      />
      {shownFriends.length === 0 && (
        <EmptyState icon="account-search" title={t('ranking.compare.noResult')} />
      )}
      <Column gap={0}>
        {shownFriends.map((friend) => (
          <PlayerRow
            key={friend.id}
            player={friend}
            subtitle={t('ranking.points', { points: formatNumber(friend.points) })}
            onPress={() => selectFriend(friend)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
