import { useTranslation } from 'react-i18next';
import { Button, Column, ListRow, QueryState, Sheet } from '../../../components';
import { useRecordText } from '../hooks/useRecordText';
import { useFrequentVenues } from '../hooks/useStatistics';

function VenueList({ onSelect }) {
  const { t } = useTranslation();
  const getRecordText = useRecordText();
  const { query, items: venues } = useFrequentVenues();

  return (
    <QueryState query={query}>
      {() => (
        <Column gap={0}>
          {venues.map((venue) => (
            <ListRow
              key={venue.id}
              icon="map-marker"
              title={venue.venueText}
              subtitle={getRecordText(venue)}
              hasChevron={false}
              onPress={() => onSelect(venue)}
            />
          ))}
          {query.hasNextPage && (
            <Button
              variant="ghost"
              label={t('history.filters.moreVenues')}
              onPress={query.fetchNextPage}
            />
          )}
        </Column>
      )}
    </QueryState>
  );
}

export function VenueFilterSheet({ isVisible, onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t('history.filters.venue')} onClose={onClose}>
      <VenueList onSelect={onSelect} />
    </Sheet>
  );
}
