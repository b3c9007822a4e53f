import { isSchedulable } from '@rebond/functions/domain/schedule/entries';
import { getActiveReminder } from '@rebond/functions/domain/schedule/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Badge,
  Card,
  Column,
  IconButton,
  ListRow,
  OptionSheet,
  SectionLabel,
} from '../../../components';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useTournamentQuery } from '../../tournamentDetail/hooks/useTournamentQuery';
import { TournamentCard } from '../../tournaments/components/TournamentCard';
import { useFormatDateRange } from '../../tournaments/hooks/useFormatDateRange';
import { useCalendarExport } from '../hooks/useCalendarExport';
import { usePhaseLabel } from '../hooks/usePhaseLabel';
import { useReminderOptions } from '../hooks/useReminderOptions';
import { useScheduleEntry } from '../hooks/useSchedule';

const REMINDER_BADGES = {
  day: { icon: 'bell-ring', tone: 'accent' },
  hour: { icon: 'bell-ring', tone: 'accent' },
  off: { icon: 'bell-off-outline', tone: 'neutral' },
  sent: { icon: 'check', tone: 'success' },
};

function ReminderBadge({ entry }) {
  const { t } = useTranslation();
  const status = entry.reminderSent ? 'sent' : getActiveReminder(entry);
  return <Badge label={t(`schedule.reminderStatus.${status}`)} {...REMINDER_BADGES[status]} />;
}

function EntryMenu({ entry, tournament, isActive }) {
  const { t } = useTranslation();
  const { changeReminder, removeEntry } = useScheduleEntry(entry.tournamentId);
  const exportToCalendar = useCalendarExport();
  const reminderOptions = useReminderOptions(entry.tournament);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { name } = entry.tournament;

  const actions = [
    isActive &&
      reminderOptions.length > 0 && {
        label: t('schedule.changeReminder'),
        icon: 'bell-outline',
        onPress: () => setOpenSheet('reminder'),
      },
    isActive && {
      label: t('schedule.exportToCalendar'),
      icon: 'calendar-export',
      onPress: () => exportToCalendar(tournament),
    },
    {
      label: t('schedule.remove'),
      icon: 'calendar-remove',
      isDestructive: true,
      onPress: removeEntry,
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('schedule.options', { name })}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isVisible={openSheet === 'actions'}
        title={name}
        actions={actions}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheet === 'reminder'}
        title={t('schedule.reminder')}
        options={reminderOptions}
        value={getActiveReminder(entry)}
        onSelect={changeReminder}
        onClose={closeSheet}
      />
    </>
  );
}

/** Shows the entry's own summary while its tournament is loading, and once it has been removed. */
export function ScheduleRow({ entry }) {
  const { t } = useTranslation();
  const formatDateRange = useFormatDateRange();
  const currentTime = useCurrentTime();
  const { data: tournament } = useTournamentQuery(entry.tournamentId);
  const phaseLabel = usePhaseLabel(entry.tournament, 'short');
  const { name, startDate, endDate, venueText } = entry.tournament;
  const isActive = Boolean(tournament) && isSchedulable(tournament, currentTime);
  const menu = (
    <EntryMenu key={entry.id} entry={entry} tournament={tournament} isActive={isActive} />
  );

  return (
    <Column>
      <SectionLabel
        title={tournament === null ? t('schedule.unlisted') : phaseLabel}
        trailing={isActive && <ReminderBadge entry={entry} />}
      />
      {tournament ? (
        <TournamentCard tournament={tournament} trailing={menu} />
      ) : (
        <Card>
          <ListRow
            icon="calendar-blank"
            title={name}
            subtitle={`${formatDateRange(startDate, endDate)} · ${venueText}`}
            trailing={menu}
          />
        </Card>
      )}
    </Column>
  );
}
