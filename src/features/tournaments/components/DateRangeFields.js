import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components';
import { CalendarDateField } from './CalendarDateField';

/** `value` is `{ fromDate, toDate }`. Moving one end past the other moves both. */
export function DateRangeFields({ value, minimumDate, onChange }) {
  const { t } = useTranslation();

  function changeDate(name, date) {
    const range = { ...value, [name]: date };
    onChange(range.fromDate <= range.toDate ? range : { fromDate: date, toDate: date });
  }

  return (
    <Row wrap align="flex-start">
      {['fromDate', 'toDate'].map((name) => (
        <View key={name} style={styles.field}>
          <CalendarDateField
            label={t(`tournaments.filters.${name}`)}
            value={value[name]}
            minimumDate={minimumDate}
            onChange={(date) => changeDate(name, date)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 165 } });
