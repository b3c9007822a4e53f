import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../../../components';
import { CalendarDateField } from './CalendarDateField';

const MIN_FIELD_WIDTH = 165;

/** `value` is `{ fromDate, toDate }`. Moving one end past the other moves both. */
export function DateRangeFields({ value, minimumDate, onChange }) {
  const { t } = useTranslation();
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };

  function changeDate(name, date) {
    const range = { ...value, [name]: date };
    onChange(range.fromDate <= range.toDate ? range : { fromDate: date, toDate: date });
  }

  return (
    <Row wrap align="flex-start">
      {['fromDate', 'toDate'].map((name) => (
        <View key={name} style={fieldStyle}>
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
