import { useFormat } from '../../../i18n/useFormat';

/** Returns `formatDateRange(startDate, endDate)`: "15 Jan", "15–16 Jan" or "30 Jan – 2 Feb". */
export function useFormatDateRange() {
  const { formatDate } = useFormat();
  return (startDate, endDate) => {
    const endText = formatDate(endDate, 'date');
    if (startDate === endDate) {
      return endText;
    }
    const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    return isSameMonth
      ? `${formatDate(startDate, 'day')}–${endText}`
      : `${formatDate(startDate, 'date')} – ${endText}`;
  };
}
