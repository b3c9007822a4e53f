import { MAX_SCHEDULE_OFFSET_MS } from '@rebond/functions/domain/matches/schemas';
import { DAY_MS } from '@rebond/functions/domain/time';
import { set } from 'date-fns/set';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField, Row } from '../../../../components';
import { spacing } from '../../../../theme';

// One day short of the server's limit, so that any time of the last day is accepted.
const MAX_DATE_OFFSET_MS = MAX_SCHEDULE_OFFSET_MS - DAY_MS;

function combineDateAndTime(date, time) {
  const clockTime = { hours: time.getHours(), minutes: time.getMinutes() };
  return set(date, { ...clockTime, seconds: 0, milliseconds: 0 }).getTime();
}

export function ScheduleFields({ scheduledAt, currentTime, onChange }) {
  const { t } = useTranslation();
  const value = new Date(scheduledAt);
  return (
    <Row wrap gap={spacing.md} align="flex-start">
      <View style={styles.date}>
        <DateTimeField
          mode="date"
          label={t('matches.editor.date')}
          value={value}
          minimumDate={new Date(currentTime - MAX_DATE_OFFSET_MS)}
          maximumDate={new Date(currentTime + MAX_DATE_OFFSET_MS)}
          onChange={(date) => onChange(combineDateAndTime(date, value))}
        />
      </View>
      <View style={styles.time}>
        <DateTimeField
          mode="time"
          label={t('matches.editor.time')}
          value={value}
          onChange={(time) => onChange(combineDateAndTime(value, time))}
        />
      </View>
    </Row>
  );
}

// The fields stack on a phone that is too narrow for both.
const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 188 },
  time: { flexGrow: 2, flexBasis: 124 },
});
