import { calculateAxis } from '@rebond/functions/domain/ranking/progress';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createStyles, useTheme } from '../../../theme';

const PLOT_HEIGHT = 84;
// LineChart draws its plot this far below its own top.
const PLOT_TOP = 10;
const MARKER_SIZE = 12;
const DASH_PATTERN = [5, 5];

function Plot({ width, progress, comparedProgress, markedIndex, hasCursor }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const step = width / progress.length;
  const comparedPoints = progress.map(
    ({ month }) => comparedProgress?.find((entry) => entry.month === month)?.points,
  );
  const comparedStartIndex = comparedPoints.findIndex(Boolean);
  const ownPoints = progress.map(({ points }) => points);
  const { minimum, range } = calculateAxis([...ownPoints, ...comparedPoints.filter(Boolean)]);
  const toData = (values) => values.map((points = minimum) => ({ value: points - minimum }));
  const markerX = (markedIndex + 0.5) * step;
  const markerY = PLOT_TOP + PLOT_HEIGHT * (1 - (ownPoints[markedIndex] - minimum) / range);

  return (
    <>
      <LineChart
        // LineChart keeps the second line after `data2` is removed.
        key={comparedStartIndex}
        data={toData(ownPoints)}
        {...(comparedProgress && {
          data2: toData(comparedPoints),
          startIndex2: comparedStartIndex,
        })}
        width={width}
        height={PLOT_HEIGHT}
        maxValue={range}
        spacing={step}
        initialSpacing={step / 2}
        endSpacing={0}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
        areaChart1
        color1={colors.accentText}
        thickness1={2.5}
        startFillColor1={colors.accent}
        endFillColor1={colors.accent}
        startOpacity1={0.4}
        endOpacity1={0}
        color2={colors.textSecondary}
        thickness2={2}
        strokeDashArray2={DASH_PATTERN}
      />
      {hasCursor && <View style={[styles.cursor, { left: markerX }]} />}
      <View style={[styles.marker, { left: markerX, top: markerY }]} />
    </>
  );
}

/**
 * The line of `progress`, over the dashed line of `comparedProgress`. A touch or a drag calls
 * `onSelect` with the index of a month, and a touch that becomes a scroll calls it with null.
 */
export function ProgressChart({ progress, comparedProgress, selectedIndex = null, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const [width, setWidth] = useState(0);
  const lastIndex = progress.length - 1;

  const describeEntry = ({ month, points, isStart }) =>
    `${isStart ? t('ranking.chart.start') : formatDate(month, 'monthYear')} ${formatNumber(points)}`;
  const descriptions = [
    t('ranking.chart.description', { values: progress.map(describeEntry).join(', ') }),
    comparedProgress &&
      t('ranking.chart.comparedDescription', {
        values: comparedProgress.map(describeEntry).join(', '),
      }),
  ];

  function getAxisLabel({ month, isStart }) {
    const hasRoom = progress.length <= 6;
    if (isStart) {
      return hasRoom ? t('ranking.chart.start') : '·';
    }
    return formatDate(month, hasRoom ? 'shortMonth' : 'monthInitial');
  }

  function selectMonth({ nativeEvent }) {
    const index = Math.floor((nativeEvent.locationX / width) * progress.length);
    onSelect(Math.max(0, Math.min(lastIndex, index)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={descriptions.filter(Boolean).join(' ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => Boolean(onSelect)}
      onResponderGrant={selectMonth}
      onResponderMove={selectMonth}
      onResponderTerminate={() => onSelect(null)}
      style={styles.chart}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <Plot
            width={width}
            progress={progress}
            comparedProgress={comparedProgress}
            markedIndex={selectedIndex ?? lastIndex}
            hasCursor={selectedIndex !== null}
          />
        )}
      </View>
      <Row gap={0}>
        {progress.map((entry, index) => (
          <Text
            key={entry.month}
            variant={index === selectedIndex ? 'captionStrong' : 'caption'}
            color={index === selectedIndex ? 'text' : 'textSecondary'}
            align="center"
            numberOfLines={1}
            style={styles.axisLabel}
          >
            {getAxisLabel(entry)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // Touches land on the chart itself, so `locationX` is relative to it.
  chart: { gap: 4, pointerEvents: 'box-only' },
  plot: { height: PLOT_TOP + PLOT_HEIGHT, overflow: 'hidden' },
  axisLabel: { flex: 1 },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: -MARKER_SIZE / 2,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.accent,
  },
}));
