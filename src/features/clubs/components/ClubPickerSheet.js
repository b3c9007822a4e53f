import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  ListRow,
  QueryState,
  SearchField,
  Sheet,
  Skeleton,
} from '../../../components';
import { useClubSearch } from '../hooks/useClubSearch';
import { ClubRow } from './ClubRow';

function ClubResults({ queryText, region, onSelect }) {
  const { t } = useTranslation();
  const query = useClubSearch(queryText, region);

  return (
    <QueryState query={query} skeleton={<Skeleton variant="rows" count={4} />}>
      {(clubs) =>
        clubs.length === 0 ? (
          <EmptyState
            icon="office-building-marker"
            title={t('clubs.picker.emptyTitle')}
            message={t('clubs.picker.emptyMessage')}
          />
        ) : (
          <Column>
            {clubs.map((club) => (
              <ClubRow key={club.id} club={club} onPress={() => onSelect(club)} />
            ))}
          </Column>
        )
      }
    </QueryState>
  );
}

/** Closes after `onSelect(club)`. With `onClear`, it also offers to choose no club. */
export function ClubPickerSheet({ isVisible, region, onSelect, onClear, onClose }) {
  const { t } = useTranslation();
  const [queryText, setQueryText] = useState('');

  function selectClub(club) {
    onSelect(club);
    onClose();
  }

  function clearClub() {
    onClear();
    onClose();
  }

  return (
    <Sheet isTall isVisible={isVisible} title={t('clubs.picker.title')} onClose={onClose}>
      <SearchField
        placeholder={t('clubs.picker.placeholder')}
        value={queryText}
        onChangeText={setQueryText}
      />
      {onClear && <ListRow icon="close" title={t('clubs.picker.noClub')} onPress={clearClub} />}
      <ClubResults queryText={queryText} region={region} onSelect={selectClub} />
    </Sheet>
  );
}
