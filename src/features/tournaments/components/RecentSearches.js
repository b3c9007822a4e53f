import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, Column, SectionLabel } from '../../../components';

export function RecentSearches({ searches, onSelect, onClear }) {
  const { t } = useTranslation();
  return (
    <Column gap={0}>
      <SectionLabel
        title={t('tournaments.search.recent')}
        trailing={
          <Button
            label={t('tournaments.search.clearRecent')}
            variant="ghost"
            size="small"
            onPress={onClear}
          />
        }
      />
      <ChipRow>
        {searches.map((search) => (
          <Chip key={search} icon="history" label={search} onPress={() => onSelect(search)} />
        ))}
      </ChipRow>
    </Column>
  );
}
