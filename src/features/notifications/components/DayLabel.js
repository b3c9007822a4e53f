import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { useCurrentTime } from '../../../utils/useCurrentTime';

const RECENT_DAY_KEYS = ['notifications.today', 'notifications.yesterday'];

export function DayLabel({ time }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const currentTime = useCurrentTime();
  const recentDayKey = RECENT_DAY_KEYS[differenceInCalendarDays(currentTime, time)];
  const patternName = isSameYear(time, currentTime) ? 'longDate' : 'longDateYear';

  return (
    <View style={styles.label}>
      <SectionLabel title={recentDayKey ? t(recentDayKey) : formatDate(time, patternName)} />
    </View>
  );
}

const styles = StyleSheet.create({ label: { paddingVertical: spacing.sm } });
