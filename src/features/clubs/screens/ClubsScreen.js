import { useNavigation } from '@react-navigation/native';
import { hasLocation } from '@rebond/functions/domain/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  Header,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  SectionLabel,
} from '../../../components';
import { GUTTER, spacing } from '../../../theme';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { ClubCard } from '../components/ClubCard';
import { useClubQuery } from '../hooks/useClubQuery';
import { useClubSearch } from '../hooks/useClubSearch';
import { useManagedClubs } from '../hooks/useManagedClubs';
import { useNearbyClubs } from '../hooks/useNearbyClubs';

function ClubList({ emptyTitle, ...listProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      skeleton="cards"
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <ClubCard club={item} />}
      empty={
        <EmptyState
          icon="shield-home"
          title={emptyTitle}
          message={t('clubs.list.emptyMessage')}
          actionLabel={t('clubs.list.addMine')}
          onAction={() => navigation.push('ClubEditor')}
        />
      }
      {...listProps}
    />
  );
}

function SearchResults({ searchText }) {
  const { t } = useTranslation();
  const query = useClubSearch(searchText, useCurrentPlayer().region);
  return <ClubList query={query} items={query.data} emptyTitle={t('clubs.picker.emptyTitle')} />;
}

function OwnAndNearbyClubs() {
  const { t } = useTranslation();
  const player = useCurrentPlayer();
  const { query, items } = useNearbyClubs();
  const { data: managedClubs = [] } = useManagedClubs();
  const { data: homeClub } = useClubQuery(player.homeClubId);

  const otherManagedClubs = managedClubs.filter(({ id }) => id !== homeClub?.id);
  const ownClubs = homeClub ? [homeClub, ...otherManagedClubs] : otherManagedClubs;
  const nearbyClubs = items.filter((club) => !ownClubs.some(({ id }) => id === club.id));
  const nearbyTitle = t(hasLocation(player) ? 'clubs.list.nearby' : 'clubs.list.nearRegion');

  return (
    <ClubList
      query={query}
      items={nearbyClubs}
      emptyTitle={t('clubs.list.emptyTitle')}
      header={
        <>
          {ownClubs.length > 0 && (
            <SectionLabel title={t('clubs.list.mine', { count: ownClubs.length })} />
          )}
          {ownClubs.map((club) => (
            <ClubCard key={club.id} club={club} />
          ))}
          <SectionLabel title={nearbyTitle} />
        </>
      }
    />
  );
}

export function ClubsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');

  const createButton = (
    <IconButton
      icon="plus"
      variant="accent"
      label={t('clubs.editor.createTitle')}
      onPress={() => navigation.push('ClubEditor')}
    />
  );
  return (
    <Screen header={<Header title={t('clubs.list.title')} actions={createButton} />}>
      <View style={styles.search}>
        <SearchField
          placeholder={t('clubs.picker.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {searchText.trim() ? <SearchResults searchText={searchText} /> : <OwnAndNearbyClubs />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
});
