import { SECOND_MS } from '@rebond/functions/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useCounterQuery } from '../hooks/useCounterQuery';

/** "4:05", or "1:04:05" after the first hour. */
function formatElapsedTime(durationMs) {
  const secondCount = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const minuteCount = Math.floor(secondCount / 60);
  const pad = (count) => String(count % 60).padStart(2, '0');
  return minuteCount < 60
    ? `${minuteCount}:${pad(secondCount)}`
    : `${Math.floor(minuteCount / 60)}:${pad(minuteCount)}:${pad(secondCount)}`;
}

function ElapsedTimeBadge({ startedAt, isTimeOnly }) {
  const { t } = useTranslation();
  const elapsedTime = formatElapsedTime(useCurrentTime(SECOND_MS) - startedAt);
  return (
    <Badge tone="live" label={isTimeOnly ? elapsedTime : `${t('live.badge')} ${elapsedTime}`} />
  );
}

/**
 * The elapsed time and the viewer count. A viewer sets `minViewerCount` to count themselves.
 * `isTimeOnly` omits the word "LIVE", for a narrow row.
 */
export function LiveStatus({ matchId, startedAt, minViewerCount = 0, isTimeOnly }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { data: counter } = useCounterQuery(matchId);
  const viewerCount = Math.max(minViewerCount, counter?.viewerCount ?? 0);

  return (
    <Row wrap gap={spacing.xs} style={styles.status}>
      <ElapsedTimeBadge startedAt={startedAt} isTimeOnly={isTimeOnly} />
      <View accessible role="img" aria-label={t('live.viewerCount', { count: viewerCount })}>
        <Badge tone="onMedia" icon="eye" label={formatNumber(viewerCount)} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });
