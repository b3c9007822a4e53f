import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, QueryState, SearchField, Sheet, useDialog } from '../../../components';
import { PlayerRow } from '../../players/components/PlayerRow';
import { usePlayerSearch } from '../../players/hooks/usePlayerSearch';
import { useClubCommand } from '../hooks/useClubMutation';

function Candidates({ club, searchText, onSelect }) {
  const { t } = useTranslation();
  const { query, players } = usePlayerSearch(searchText);
  const candidates = players.filter(({ id }) => !club.managerIds.includes(id));

  if (searchText.trim() === '') {
    return <EmptyState icon="account-search" message={t('clubs.managers.searchHint')} />;
  }
  return (
    <QueryState query={query}>
      {() =>
        candidates.length === 0 ? (
          <EmptyState icon="account-search" tone="neutral" message={t('clubs.managers.noResult')} />
        ) : (
          <Column gap={0}>
            {candidates.map((player) => (
              <PlayerRow
                key={player.id}
                player={player}
                subtitle={player.region}
                onPress={() => onSelect(player)}
              />
            ))}
          </Column>
        )
      }
    </QueryState>
  );
}

export function AddManagerSheet({ club, isVisible, onClose }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const [searchText, setSearchText] = useState('');
  const { mutate } = useClubCommand('addManager', {
    successMessage: t('clubs.managers.added'),
    onSuccess() {
      setSearchText('');
      onClose();
    },
  });

  async function confirmAndAdd({ id: userId, displayName: name }) {
    const isConfirmed = await confirm({
      title: t('clubs.managers.addTitle', { name }),
      message: t('clubs.managers.addMessage', { clubName: club.name }),
      confirmLabel: t('clubs.managers.addConfirm'),
    });
    if (isConfirmed) {
      mutate({ clubId: club.id, userId });
    }
  }

  return (
    <Sheet
      isTall
      isVisible={isVisible}
      onClose={onClose}
      title={t('clubs.managers.add')}
      subtitle={club.name}
    >
      <SearchField
        placeholder={t('clubs.managers.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Candidates club={club} searchText={searchText} onSelect={confirmAndAdd} />
    </Sheet>
  );
}
