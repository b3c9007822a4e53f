import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList } from '../../../components';
import { usePlayerSearch } from '../../players/hooks/usePlayerSearch';
import { PartnerCard } from './PartnerCard';

export function PlayerSearchResults({ searchText, onClear }) {
  const { t } = useTranslation();
  const { query, players } = usePlayerSearch(searchText);
  return (
    <PagedList
      query={query}
      items={players}
      renderItem={({ item }) => <PartnerCard player={item} />}
      skeleton="cards"
      keyboardDismissMode="on-drag"
      empty={
        <EmptyState
          icon="account-search"
          title={t('profile.partners.noResult.title')}
          message={t('profile.partners.noResult.message')}
          actionLabel={t('profile.partners.noResult.action')}
          onAction={onClear}
        />
      }
    />
  );
}
