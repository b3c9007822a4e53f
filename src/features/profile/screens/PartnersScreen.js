import { useNavigation } from '@react-navigation/native';
import { getDefaultLevelRange } from '@rebond/functions/domain/partners/partnerFilters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Header, Screen, SearchField } from '../../../components';
import { GUTTER, spacing } from '../../../theme';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { PartnerList } from '../components/PartnerList';
import { PlayerSearchResults } from '../components/PlayerSearchResults';

export function PartnersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { level } = useCurrentPlayer();
  const defaultRange = getDefaultLevelRange(level);
  const [filters, setFilters] = useState({ ...defaultRange, side: null });
  const [searchText, setSearchText] = useState('');

  const clubsLink = (
    <Chip
      label={t('profile.partners.clubs')}
      icon="shield-home-outline"
      onPress={() => navigation.push('Clubs')}
    />
  );

  return (
    <Screen header={<Header title={t('profile.partners.title')} actions={clubsLink} />}>
      <View style={styles.search}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('profile.partners.search')}
        />
      </View>
      {searchText.trim() === '' ? (
        <PartnerList filters={filters} defaultRange={defaultRange} onChangeFilters={setFilters} />
      ) : (
        <PlayerSearchResults searchText={searchText} onClear={() => setSearchText('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
