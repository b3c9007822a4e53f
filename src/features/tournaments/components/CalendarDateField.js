import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { DateTimeField } from '../../../components';

/** A `DateTimeField` whose dates are `YYYY-MM-DD` strings. */
export function CalendarDateField({ value, minimumDate, onChange, ...fieldProps }) {
  return (
    <DateTimeField
      {...fieldProps}
      value={value && parseISO(value)}
      minimumDate={parseISO(minimumDate)}
      onChange={(date) => onChange(lightFormat(date, 'yyyy-MM-dd'))}
    />
  );
}
