import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

const LOCALES = { en: enGB, fr };

const DATE_PATTERNS = {
  time: 'HH:mm',
  day: 'd',
  weekdayDay: 'EEE d',
  date: 'd MMM',
  dateYear: 'd MMM yyyy',
  weekdayDate: 'EEE d MMM',
  weekdayDateTime: 'EEE d MMM, HH:mm',
  longDate: 'EEEE d MMMM',
  longDateYear: 'EEEE d MMMM yyyy',
  month: 'LLLL',
  shortMonth: 'LLL',
  monthInitial: 'LLLLL',
  monthYear: 'LLLL yyyy',
};

export function createFormatters(language) {
  const locale = LOCALES[language];
  const createNumberFormat = (options) => {
    const numberFormat = new Intl.NumberFormat(locale.code, options);
    // Outfit has no glyph for the narrow no-break space that French uses between thousands.
    return (value) => numberFormat.format(value).replace(/\u202f/g, '\u00a0');
  };
  const formatNumber = createNumberFormat({ maximumFractionDigits: 1 });

  return {
    language,
    formatNumber,
    formatLevel: createNumberFormat({ minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    formatPercent: createNumberFormat({ style: 'percent' }),
    formatDistance: (distanceKm) => `${formatNumber(Math.max(1, Math.round(distanceKm)))}\u00a0km`,

    formatDelta(delta) {
      const sign = delta < 0 ? '−' : '+';
      return delta === 0 ? '0' : sign + formatNumber(Math.abs(delta));
    },

    /** `value` is a time, shown in the phone's zone, or a `YYYY-MM[-DD]` string, shown as written. */
    formatDate(value, patternName) {
      const date = typeof value === 'string' ? parseISO(value) : value;
      return format(date, DATE_PATTERNS[patternName], { locale });
    },

    /** "2 hours ago", "in 3 days". */
    formatRelativeTime(time, currentTime) {
      return formatDistanceStrict(time, currentTime, { locale, addSuffix: true });
    },
  };
}
