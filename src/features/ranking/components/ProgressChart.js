import { calculateAxis } from '@rebond/functions/domain/ranking/progress';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createStyles, spacing, useTheme } from '../../../theme';

const PLOT_HEIGHT = 92;
const MAX_LABEL_WIDTH = 56;
const MAX_NAMED_MONTH_COUNT = 6;
const DASH_PATTERN = [5, 5];

/** Returns the x of the first point and the distance between points, each above its label. */
function getSpacing(width, pointCount) {
  const inset = Math.min(width / pointCount, MAX_LABEL_WIDTH) / 2;
  return { inset, step: (width - 2 * inset) / (pointCount - 1) };
}

function Plot({ width, progress, comparedProgress, markedIndex, hasCursor }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { inset, step } = getSpacing(width, progress.length);
  const comparedPoints = progress.map(
    ({ month }) => comparedProgress?.find((entry) => entry.month === month)?.points,
  );
  const comparedStartIndex = comparedPoints.findIndex(Boolean);
  const ownPoints = progress.map(({ points }) => points);
  const { minimum, range } = calculateAxis([...ownPoints, ...comparedPoints.filter(Boolean)]);
  const toData = (values) =>
    values.map((points = minimum, index) => ({
      value: points - minimum,
      hideDataPoint: index !== markedIndex,
    }));

  return (
    <>
      {hasCursor && <View style={[styles.cursor, { left: inset + markedIndex * step }]} />}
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
        initialSpacing={inset}
        endSpacing={0}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        // LineChart runs its reveal animations on mount even when it does not show them.
        animationDuration={0}
        hideAxesAndRules
        disableScroll
        areaChart1
        color1={colors.accentText}
        thickness1={2.5}
        dataPointsColor1={colors.accentText}
        dataPointsRadius1={5}
        startFillColor1={colors.accent}
        endFillColor1={colors.accent}
        startOpacity1={0.4}
        endOpacity1={0}
        color2={colors.textSecondary}
        thickness2={2}
        dataPointsColor2={colors.textSecondary}
        dataPointsRadius2={3.5}
        strokeDashArray2={DASH_PATTERN}
      />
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
  const { inset, step } = getSpacing(width, progress.length);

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
    const hasRoom = progress.length <= MAX_NAMED_MONTH_COUNT;
    if (isStart) {
      return hasRoom ? t('ranking.chart.start') : '·';
    }
    return formatDate(month, hasRoom ? 'shortMonth' : 'monthInitial');
  }

  function selectMonth({ nativeEvent }) {
    const index = Math.round((nativeEvent.locationX - inset) / step);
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
      <Row gap={0} justify="space-between">
        {progress.map((entry, index) => (
          <Text
            key={entry.month}
            variant={index === selectedIndex ? 'captionStrong' : 'caption'}
            color={index === selectedIndex ? 'text' : 'textSecondary'}
            align="center"
            numberOfLines={1}
            style={{ width: 2 * inset }}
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
  chart: { gap: spacing.xs, paddingTop: spacing.xs, pointerEvents: 'box-only' },
  plot: { height: PLOT_HEIGHT },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
}));
