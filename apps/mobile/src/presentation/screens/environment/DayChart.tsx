import { environmentApi, type Chart } from '@smart-community/core/environment/api';
import { metrics, type Metric } from '@smart-community/core/environment/metrics';
import { phrase } from '@smart-community/core/phrase';
import { localTime } from '@smart-community/core/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { Stack } from '../../components/Layout';
import { Loaded } from '../../components/States';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import { useLayout, usePalette, useSay } from '../../hooks/appearance';
import { useReply } from '../../hooks/replies';

const HEIGHT = 120;
const INSET = 4;

function Plot({ points, metric }: Chart & { metric: Metric }): ReactElement {
  const { tones, line } = usePalette();
  const { timeZone } = useCommunityTime();
  const { isLargeText } = useLayout();
  const say = useSay();
  const [width, setWidth] = useState(0);
  const values = points.flatMap(({ value }) => value ?? []);
  if (values.length === 0)
    return (
      <Words size="small" tone="quiet">
        {phrase('No readings in the last 24 hours.', '最近 24 小时没有数据。')}
      </Words>
    );

  const [low, high] = [Math.min(...values), Math.max(...values)];
  const { name, unit } = metrics[metric];
  const summary = phrase(`Last 24 h: ${low} to ${high} ${unit}`, `最近 24 小时：${low} 至 ${high} ${unit}`);
  const x = (index: number): number => INSET + (index / (points.length - 1)) * (width - 2 * INSET);
  const y = (value: number): number =>
    INSET + (high === low ? 0.5 : (high - value) / (high - low)) * (HEIGHT - 2 * INSET);
  // The line breaks where nothing was reported. A stroke of no length draws a lone reading as a dot.
  const strokes = points.map(({ value }, index) => {
    if (value === null) return '';
    const place = `${x(index)} ${y(value)}`;
    return (points[index - 1]?.value ?? null) === null ? `M${place}l0 0` : `L${place}`;
  });
  const ticks = (isLargeText ? [0, 0.5, 1] : [0, 0.25, 0.5, 0.75, 1]).map(
    share => points[Math.round(share * (points.length - 1))]!.at,
  );
  return (
    <Stack gap="xs">
      <Words size="small" tone="quiet">
        {summary}
      </Words>
      <View
        accessible
        role="img"
        aria-label={`${say(name)}, ${say(summary)}`}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {[INSET, HEIGHT / 2, HEIGHT - INSET].map(level => (
              <Line key={level} x1={0} x2={width} y1={level} y2={level} stroke={line} />
            ))}
            <Path
              d={strokes.join('')}
              fill="none"
              stroke={tones.brand.ink}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
      <View aria-hidden style={styles.ticks}>
        {ticks.map(at => (
          <Words key={at} size="tiny" tone="quiet">
            {localTime(Date.parse(at), timeZone).time}
          </Words>
        ))}
      </View>
    </Stack>
  );
}

export function DayChart({ sensorId, metric }: { sensorId: string; metric: Metric }): ReactElement {
  const chart = useReply(environmentApi.chart, { params: { id: sensorId }, query: { metric } });
  return <Loaded reply={chart}>{({ points }) => <Plot {...{ points, metric }} />}</Loaded>;
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
});
