import { applyFilters, removeFilter } from '@rebond/functions/domain/tournaments/filters';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, Sheet } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useToday } from '../hooks/useToday';
import { FilterFields } from './FilterFields';

/**
 * Edits a draft of the filters in `names`, or is closed when `names` is null. Its button counts the
 * `entries` that pass the draft, once they are loaded.
 */
export function FilterSheet({ names, filters, entries, onApply, onClose }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [editedFilters, setEditedFilters] = useState(null);
  const draft = editedFilters ?? filters;
  const today = useToday(draft.region);
  const isVisible = names !== null;
  const count = useMemo(
    () => (isVisible && entries ? applyFilters(entries, draft, today).length : null),
    [isVisible, entries, draft, today],
  );

  function closeSheet() {
    setEditedFilters(null);
    onClose();
  }

  function applyDraft() {
    onApply(draft);
    closeSheet();
  }

  const applyLabel =
    count === null
      ? t('tournaments.filters.apply')
      : t('tournaments.filters.show', { count, formattedCount: formatNumber(count) });
  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t(
        names?.length === 1 ? `tournaments.filters.names.${names[0]}` : 'tournaments.filters.title',
      )}
      footer={
        <Row>
          <Button
            label={t('tournaments.filters.reset')}
            variant="secondary"
            onPress={() => setEditedFilters(names.reduce(removeFilter, draft))}
          />
          <Button label={applyLabel} onPress={applyDraft} style={styles.applyButton} />
        </Row>
      }
    >
      <FilterFields
        names={names ?? []}
        filters={draft}
        today={today}
        onChange={(changes) => setEditedFilters({ ...draft, ...changes })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ applyButton: { flex: 1 } });
