import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { G, Line, Path, Svg, Text } from 'react-native-svg';

import { useFormatters } from '../../../shared/format/formatters.jsx';
import { useColors } from '../../../shared/theme/appearance.jsx';
import { TEXT_STYLES } from '../../../shared/theme/tokens.js';

const MIN_WEEK_WIDTH = 58;
const BAR_WIDTH = 20;
const BAR_GAP = 4;
const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 140;
const BASELINE_Y = 162;
const CHART_HEIGHT = 186;

function getBarPath(left, height) {
  const radius = Math.min(BAR_RADIUS, height);
  const corner = `a${radius} ${radius} 0 0 1 ${radius}`;
  return `M${left} ${BASELINE_Y} v${radius - height} ${corner} ${-radius} h${BAR_WIDTH - 2 * radius} ${corner} ${radius} V${BASELINE_Y} z`;
}

function ChartLabel(props) {
  const { fontFamily, fontSize } = TEXT_STYLES.caption;
  return (
    <Text
      {...props}
      fill={useColors().textSecondary}
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor="middle"
    />
  );
}

/** Paired bars with their values. A period too wide for the card scrolls, and opens on this week. */
export default function WeeklyChart({ weekStarts, members }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMonthDay } = useFormatters();
  // SVG text ignores the system's text size, so the whole drawing is scaled by it.
  const { fontScale } = useWindowDimensions();
  const [viewportWidth, setViewportWidth] = useState(0);
  const scrollViewRef = useRef(null);

  const weekWidth = Math.max(MIN_WEEK_WIDTH, viewportWidth / fontScale / weekStarts.length);
  const chartWidth = weekWidth * weekStarts.length;
  const maxCount = Math.max(1, ...members.flatMap(({ weeklyCounts }) => weeklyCounts));

  function describeWeek(weekStart, weekIndex) {
    const counts = members.map(({ name, weeklyCounts }) => `${name} ${weeklyCounts[weekIndex]}`);
    return t('progress.weekSummary', {
      date: formatMonthDay(weekStart),
      counts: counts.join(', '),
    });
  }

  function renderBar({ id, color, weeklyCounts }, memberIndex, weekIndex) {
    const centerX = (memberIndex - (members.length - 1) / 2) * (BAR_WIDTH + BAR_GAP);
    const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * weeklyCounts[weekIndex]) / maxCount);
    return (
      <G key={id}>
        <Path d={getBarPath(centerX - BAR_WIDTH / 2, height)} fill={colors[color]} />
        <ChartLabel x={centerX} y={BASELINE_Y - height - 6}>
          {String(weeklyCounts[weekIndex])}
        </ChartLabel>
      </G>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      tabIndex={0}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      <View accessible role="img" aria-label={weekStarts.map(describeWeek).reverse().join(' ')}>
        <Svg
          width={chartWidth * fontScale}
          height={CHART_HEIGHT * fontScale}
          viewBox={`0 0 ${chartWidth} ${CHART_HEIGHT}`}
        >
          <Line x1={0} x2={chartWidth} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.divider} />
          {weekStarts.map((weekStart, weekIndex) => (
            <G key={weekStart} transform={`translate(${(weekIndex + 0.5) * weekWidth} 0)`}>
              {members.map((member, memberIndex) => renderBar(member, memberIndex, weekIndex))}
              <ChartLabel y={CHART_HEIGHT - 5}>{formatMonthDay(weekStart)}</ChartLabel>
            </G>
          ))}
        </Svg>
      </View>
    </ScrollView>
  );
}
