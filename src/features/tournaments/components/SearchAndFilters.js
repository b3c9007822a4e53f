import { FILTER_NAMES } from '@rebond/functions/domain/tournaments/filters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, IconButton, OptionSheet, Row, SearchField } from '../../../components';
import { GUTTER, radii, spacing } from '../../../theme';
import { FilterChips } from './FilterChips';
import { createRegionOptions } from './FilterFields';
import { FilterSheet } from './FilterSheet';

/** The search field, the filter chips and their sheets. `entries` feed the sheets' result count. */
export function SearchAndFilters({ searchFieldProps, filters, entries, onChangeFilters }) {
  const { t } = useTranslation();
  const [editedNames, setEditedNames] = useState(null);
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);

  return (
    <>
      <Column style={styles.controls}>
        <Row style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField placeholder={t('tournaments.search.placeholder')} {...searchFieldProps} />
          </View>
          <IconButton
            icon="tune-variant"
            label={t('tournaments.filters.title')}
            variant="accent"
            onPress={() => setEditedNames(FILTER_NAMES)}
            style={styles.filterButton}
          />
        </Row>
        <FilterChips
          filters={filters}
          onChange={onChangeFilters}
          onOpenFilter={(name) =>
            name === 'region' ? setIsRegionSheetOpen(true) : setEditedNames([name])
          }
        />
      </Column>
      <FilterSheet
        names={editedNames}
        filters={filters}
        entries={entries}
        onApply={onChangeFilters}
        onClose={() => setEditedNames(null)}
      />
      <OptionSheet
        isVisible={isRegionSheetOpen}
        onClose={() => setIsRegionSheetOpen(false)}
        title={t('tournaments.filters.names.region')}
        options={createRegionOptions(t)}
        value={filters.region}
        onSelect={(region) => onChangeFilters({ ...filters, region })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.xs },
  searchRow: { alignItems: 'stretch', paddingHorizontal: GUTTER },
  searchField: { flex: 1 },
  filterButton: { width: 48, borderRadius: radii.md },
});
