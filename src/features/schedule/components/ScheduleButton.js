import { isSchedulable } from '@rebond/functions/domain/schedule/entries';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useScheduleEntry } from '../hooks/useSchedule';

/** Adds the tournament with the default reminder, or removes it. Absent when it cannot be added. */
export function ScheduleButton({ tournament }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { entry, addEntry, removeEntry } = useScheduleEntry(tournament.id);
  const { name } = tournament;

  if (!entry && !isSchedulable(tournament, currentTime)) {
    return null;
  }
  return (
    <IconButton
      icon={entry ? 'calendar-check' : 'calendar-plus'}
      variant={entry ? 'accent' : 'inset'}
      label={t(entry ? 'schedule.removeNamed' : 'schedule.addNamed', { name })}
      onPress={entry ? removeEntry : addEntry}
    />
  );
}
