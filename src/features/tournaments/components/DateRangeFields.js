import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField, Row } from '../../../components';

const formatCalendarDate = (date) => lightFormat(date, 'yyyy-MM-dd');

/** `value` is `{ fromDate, toDate }`. Moving one end past the other moves both. */
export function DateRangeFields({ value, minimumDate, onChange }) {
  const { t } = useTranslation();

  function changeDate(name, pickedDate) {
    const date = formatCalendarDate(pickedDate);
    const range = { ...value, [name]: date };
    onChange(range.fromDate <= range.toDate ? range : { fromDate: date, toDate: date });
  }

  return (
    <Row wrap align="flex-start">
      {['fromDate', 'toDate'].map((name) => (
        <View key={name} style={styles.field}>
          <DateTimeField
            label={t(`tournaments.filters.${name}`)}
            value={parseISO(value[name])}
            minimumDate={parseISO(minimumDate)}
            onChange={(date) => changeDate(name, date)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 165 } });
