import { getActiveReminder } from '@rebond/functions/domain/schedule/reminders';
import { useTranslation } from 'react-i18next';
import { Badge, Column, SectionLabel, SegmentedControl, Text } from '../../../components';
import { useScheduleEntry } from '../hooks/useSchedule';
import { useReminderOptions } from '../hooks/useReminderOptions';
import { DeliveryNotice } from './DeliveryNotice';

/** Changes the reminder of a scheduled tournament; before that, it edits `draftReminder`. */
export function ReminderSection({ tournament, draftReminder, onChangeDraftReminder }) {
  const { t } = useTranslation();
  const { entry, changeReminder } = useScheduleEntry(tournament.id);
  const options = useReminderOptions(tournament);

  return (
    <Column>
      <SectionLabel
        title={t('schedule.reminder')}
        trailing={
          entry?.reminderSent && (
            <Badge label={t('schedule.reminderStatus.sent')} icon="check" tone="success" />
          )
        }
      />
      {options.length > 0 && (
        <SegmentedControl
          options={options}
          value={entry ? getActiveReminder(entry) : draftReminder}
          onChange={entry ? changeReminder : onChangeDraftReminder}
        />
      )}
      {options.length === 0 && !entry?.remindAt && (
        <Text color="textSecondary">{t('schedule.tooLate')}</Text>
      )}
      <Text variant="bodySmall" color="textSecondary">
        {t('schedule.notRegistration')}
      </Text>
      {Boolean(entry?.remindAt) && !entry.reminderSent && <DeliveryNotice />}
    </Column>
  );
}
