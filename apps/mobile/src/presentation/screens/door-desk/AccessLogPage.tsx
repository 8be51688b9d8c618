import { doorApi } from '@smart-community/core/doors/api';
import { deskApi, resultNames } from '@smart-community/core/doors/desk';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { call } from '../../../data/api';
import { shareFile } from '../../../infrastructure/share';
import { ActionButton } from '../../components/Buttons';
import { Cluster } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { Sheet } from '../../components/Sheet';
import { Words } from '../../components/Words';
import { space } from '../../constants/theme';
import { useCommunityTime, useMay } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useLayout, usePalette } from '../../hooks/appearance';
import { useList } from '../../hooks/replies';
import { EventRow } from '../doors/EventRow';
import { useKeptFresh } from './keep-fresh';
import { LogFilters, type LogChoice } from './LogFilters';

const filtersLabel = phrase('Filters', '筛选');
const privacyNote = phrase(
  'Households’ use of their own homes is never shown.',
  '住户使用自家房门的记录不会显示。',
);

export default function AccessLogPage(initial: Pick<LogChoice, 'doorId' | 'doorName'>): ReactElement {
  const may = useMay();
  const { today, day } = useCommunityTime();
  const { card, line } = usePalette();
  const { isDesk, isLargeText } = useLayout();
  const hasSidePane = isDesk && !isLargeText;
  const [choice, setChoice] = useState<LogChoice>({ doorId: initial.doorId, doorName: initial.doorName });
  const [isChoosing, setChoosing] = useState(false);
  const { doorName, userName, ...query } = choice;
  // Other people's comings and goings do not rest on a guard's phone.
  const events = useList(doorApi.events, { query, stored: false });
  useKeptFresh(doorApi.events);
  const exporting = useAction(async () =>
    shareFile(await call(deskApi.exportLog, { query }), `access-log-${today()}.csv`),
  );
  const { result, from, to } = query;
  const days = (from ?? to) && joinPhrases([from ? day(from) : '…', to ? day(to) : '…'], ' – ');
  const summary = joinPhrases([doorName, userName, result && resultNames[result], days]);
  const filters = <LogFilters choice={choice} onChange={setChoice} />;
  return (
    <View style={styles.split}>
      {/* First, so that the keyboard reaches the filters before a list with no end. */}
      {hasSidePane && (
        <ScrollView
          style={[styles.pane, { backgroundColor: card, borderColor: line }]}
          contentContainerStyle={styles.paneContent}
        >
          <Words role="heading" size="lead" weight="medium">
            {filtersLabel}
          </Words>
          {filters}
        </ScrollView>
      )}
      <ListPage
        title={phrase('Access log', '通行记录')}
        list={events}
        renderItem={event => <EventRow event={event} inLog />}
        empty={{
          icon: 'receipt-long',
          title: phrase('No entries', '暂无记录'),
          hint: summary.en
            ? phrase('Try fewer filters.', '请减少筛选条件。')
            : phrase('Each attempt at a door is listed here.', '每次开门都会记录在这里。'),
        }}
      >
        <Cluster>
          {!hasSidePane && (
            <ActionButton
              compact
              variant="tonal"
              icon="filter-list"
              label={filtersLabel}
              onPress={() => setChoosing(true)}
            />
          )}
          {may('log.export') && (
            <ActionButton
              compact
              variant="outline"
              icon="download"
              label={phrase('Export', '导出')}
              busy={exporting.isBusy}
              onPress={exporting.run}
            />
          )}
        </Cluster>
        {summary.en !== '' && <Words weight="medium">{summary}</Words>}
        <Words size="small" tone="quiet">
          {privacyNote}
        </Words>
      </ListPage>
      {isChoosing && (
        <Sheet title={filtersLabel} onClose={() => setChoosing(false)}>
          {filters}
          <ActionButton label={phrase('Show entries', '查看记录')} onPress={() => setChoosing(false)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  pane: { width: 330, flexGrow: 0, borderRightWidth: 1 },
  paneContent: { padding: space.md, gap: space.md },
});
