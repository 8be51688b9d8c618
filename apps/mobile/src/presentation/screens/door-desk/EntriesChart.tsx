import { deskApi } from '@smart-community/core/doors/desk';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel, Section } from '../../components/Layout';
import { Loaded } from '../../components/States';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import { usePalette, useSay } from '../../hooks/appearance';
import { useReply } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { useKeptFresh } from './keep-fresh';

const HEIGHT = 80;
const TICKS = ['0', '6', '12', '18', '24'];

function summaryOf(hours: number[], day: Phrase): Phrase {
  const total = hours.reduce((sum, count) => sum + count, 0);
  if (total === 0) return phrase(`${day.en}: no entries yet`, `${day.zh}暂无通行`);
  const peak = `${hours.indexOf(Math.max(...hours))}:00`;
  return phrase(
    `${day.en}: ${total} ${total === 1 ? 'entry' : 'entries'} · busiest from ${peak}`,
    `${day.zh}通行 ${total} 次 · ${peak} 起最繁忙`,
  );
}

function Bars({ date, hours }: { date: string; hours: number[] }): ReactElement {
  const { tones, line } = usePalette();
  const most = Math.max(1, ...hours);
  const readings = hours.flatMap((count, hour) => (count > 0 ? [`${hour}:00 ${count}`] : []));
  return (
    <>
      <Words size="small" tone="quiet">
        {summaryOf(hours, useCommunityTime().day(date))}
      </Words>
      <View accessible role="img" aria-label={[useSay()(title), ...readings].join(', ')} style={styles.bars}>
        {hours.map((count, hour) => (
          <View
            key={hour}
            style={[
              styles.bar,
              {
                height: 2 + (count / most) * (HEIGHT - 2),
                backgroundColor: count > 0 ? tones.brand.ink : line,
              },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.ticks}>
        {TICKS.map(tick => (
          <Words key={tick} size="small" tone="quiet">
            {tick}
          </Words>
        ))}
      </View>
    </>
  );
}

const title = phrase('Entries by hour', '每小时通行');

export function EntriesChart(): ReactElement {
  const go = useGo();
  const entries = useReply(deskApi.entriesByHour);
  useKeptFresh(deskApi.entriesByHour);
  return (
    <Panel>
      <Section
        title={title}
        action={{ label: phrase('Log', '记录'), onPress: () => go.navigate('AccessLog', {}) }}
      >
        <Loaded reply={entries}>{day => <Bars {...day} />}</Loaded>
      </Section>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bars: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
});
