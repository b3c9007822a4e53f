import { countDaysBetween } from '@rebond/functions/domain/tournaments/dates';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, SectionLabel } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { ScheduleButton } from '../../schedule/components/ScheduleButton';
import { createListRows } from './createListRows';
import { StartedToggle } from './StartedToggle';
import { TournamentCard } from './TournamentCard';

const RELATIVE_DAY_KEYS = { 0: 'tournaments.list.today', 1: 'tournaments.list.tomorrow' };

const getRowType = (row) => row.rowType ?? 'tournament';

/** `list` comes from `useTournamentList`, and `settings` from `useListSettings`. */
export function TournamentList({ list, settings, queryText, ...listProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const listRef = useRef(null);
  const { filters, sortOrder, today } = settings;
  const { startedTournaments, upcomingTournaments } = list;

  // Started tournaments unfold by default when the player searches, or when they are the only ones.
  const [chosenExpansion, setChosenExpansion] = useState(null);
  const isExpanded = chosenExpansion ?? (Boolean(queryText) || upcomingTournaments.length === 0);
  const hasDayHeadings = sortOrder === 'soonest';
  const rows = useMemo(
    () => createListRows({ startedTournaments, upcomingTournaments, isExpanded, hasDayHeadings }),
    [startedTournaments, upcomingTournaments, isExpanded, hasDayHeadings],
  );

  useEffect(() => {
    setChosenExpansion(null);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, sortOrder, queryText]);

  function renderRow({ item: row }) {
    if (row.rowType === 'heading') {
      const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, row.date)];
      return (
        <SectionLabel
          title={formatDate(row.date, 'longDate')}
          trailing={relativeDayKey && t(relativeDayKey)}
        />
      );
    }
    if (row.rowType === 'toggle') {
      const labelKey = list.fromDate === today ? 'inProgress' : 'startingEarlier';
      return (
        <StartedToggle
          label={t(`tournaments.list.${labelKey}`, { count: startedTournaments.length })}
          isExpanded={isExpanded}
          onPress={() => setChosenExpansion(!isExpanded)}
        />
      );
    }
    return <TournamentCard tournament={row} trailing={<ScheduleButton tournament={row} />} />;
  }

  return (
    <PagedList
      ref={listRef}
      testID="tournament-list"
      query={list.query}
      items={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      onRefresh={list.refresh}
      keyboardDismissMode="on-drag"
      skeleton="cards"
      gap={spacing.sm + 2}
      {...listProps}
    />
  );
}
