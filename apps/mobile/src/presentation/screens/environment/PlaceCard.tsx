import { isStale, type EnvReading, type MeasuredPlace } from '@smart-community/core/environment/api';
import { airGradeOf, metrics, roundedValue, type Metric } from '@smart-community/core/environment/metrics';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Cluster, Grid, Panel, Stack } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { corner, space } from '../../constants/theme';
import { useCommunityTime } from '../../hooks/account';
import { usePalette } from '../../hooks/appearance';
import { simulatedLabel } from '../sensors/looks';
import { DayChart } from './DayChart';

interface ReadingTileProps {
  reading: EnvReading;
  now: number;
  isCharted: boolean;
  onPress(): void;
}

function ReadingTile({
  reading: { metric, value, at, stale },
  now,
  isCharted,
  onPress,
}: ReadingTileProps): ReactElement {
  const { page, tones } = usePalette();
  const when = useCommunityTime().moment(at);
  const { name, unit } = metrics[metric];
  const shown = String(roundedValue(metric, value));
  const isOld = stale || isStale(Date.parse(at), now);
  const warning = isOld && phrase(`Out of date: ${when.en}`, `已过时：${when.zh}`);
  const grade = metric === 'aqi' && !isOld && airGradeOf(value);
  return (
    <Tappable
      role="radio"
      checked={isCharted}
      label={joinPhrases([name, `${shown} ${unit}`, warning, grade], ', ')}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: page, borderColor: isCharted ? tones.brand.ink : page }]}
    >
      <Words size="small" tone="quiet">
        {name}
      </Words>
      <Cluster gap="xs" style={styles.value}>
        <Words size="headline" weight="bold" {...(isOld && { tone: 'quiet' })}>
          {shown}
        </Words>
        <Words size="small" tone="quiet">
          {unit}
        </Words>
        {grade && (
          <Words size="small" weight="medium" tone={value <= 100 ? 'good' : value <= 200 ? 'caution' : 'bad'}>
            {grade}
          </Words>
        )}
      </Cluster>
      {warning && (
        <Words size="small" tone="caution">
          {warning}
        </Words>
      )}
    </Tappable>
  );
}

/** One sensor's readings. Tapping one charts it, and outdoors the first is charted from the start. */
export function PlaceCard({ place, now }: { place: MeasuredPlace; now: number }): ReactElement {
  const { id, name, source, simulated, readings } = place;
  const { moment } = useCommunityTime();
  const [chosen, setChosen] = useState<Metric>();
  const charted = chosen ?? (source === 'outdoor' ? readings[0]?.metric : undefined);
  const newest = Math.max(...readings.map(({ at }) => Date.parse(at)));
  return (
    <Panel>
      <Stack gap="xs">
        <Cluster>
          <Words role="heading" size="lead" weight="medium">
            {name}
          </Words>
          {simulated && <Tag label={simulatedLabel} tone="neutral" />}
        </Cluster>
        <Words size="small" tone="quiet">
          {joinPhrases([
            source === 'outdoor' ? phrase('Outdoors', '室外') : phrase('Indoors', '室内'),
            readings.length > 0 ? moment(newest) : phrase('No readings yet', '暂无数据'),
          ])}
        </Words>
      </Stack>
      {readings.length > 0 && (
        <Grid cellWidth={130} maxColumns={4}>
          {readings.map(reading => (
            <ReadingTile
              key={reading.metric}
              {...{ reading, now }}
              isCharted={reading.metric === charted}
              onPress={() => setChosen(reading.metric)}
            />
          ))}
        </Grid>
      )}
      {charted && <DayChart sensorId={id} metric={charted} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: space.sm, paddingHorizontal: 12, borderRadius: corner.md, borderWidth: 2 },
  value: { alignItems: 'baseline' },
});
