import type { ReplyOf } from '@smart-community/core/api/route';
import { communityApi } from '@smart-community/core/communities/api';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Grid, Panel, Section } from '../../components/Layout';
import { column, Frame, scrollsByKeyboard, usePullToRefresh } from '../../components/Page';
import { Pills } from '../../components/Pills';
import { RowGroup } from '../../components/Rows';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { space } from '../../constants/theme';
import { useMay } from '../../hooks/account';
import { useLayout } from '../../hooks/appearance';
import { useReply } from '../../hooks/replies';
import { EntryRow, Slot, useOffered } from '../../navigation/registry';
import { useGo, type ManageGroup } from '../../navigation/types';
import { SimulatedDoorOffer } from '../door-registry/SimulatedDoorOffer';

const groups: [ManageGroup, Phrase][] = [
  ['doors', phrase('Doors', '门禁')],
  ['people', phrase('People', '人员')],
  ['services', phrase('Services', '服务')],
  ['life', phrase('Community life', '社区生活')],
  ['devices', phrase('Devices', '设备')],
  ['community', phrase('Community', '小区')],
];

/** More rows than this are too many to scroll through, so the menu can be narrowed to one group. */
const LONG_MENU = 15;

function Menu(): ReactElement {
  const rows = useOffered(({ manageRows }) => manageRows);
  const [chosen, setChosen] = useState<ManageGroup | null>(null);
  const offered = groups
    .map(([value, label]) => ({ value, label, entries: rows.filter(({ group }) => group === value) }))
    .filter(({ entries }) => entries.length > 0);
  const isLong = rows.length > LONG_MENU;
  const only = isLong ? offered.find(({ value }) => value === chosen) : undefined;
  return (
    <>
      {isLong && (
        <Pills<ManageGroup | null>
          options={[{ value: null, label: phrase('Everything', '全部功能') }, ...offered]}
          value={only?.value ?? null}
          onChange={setChosen}
        />
      )}
      {(only ? [only] : offered).map(({ value, label, entries }) => (
        <Section key={value} title={label}>
          <RowGroup>
            {entries.map(entry => (
              <EntryRow key={entry.screen} {...entry} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

function Count({
  value,
  label,
  onPress,
}: {
  value: string;
  label: Phrase;
  onPress: (() => void) | false;
}): ReactElement {
  const card = (
    <Panel gap="xs" style={{ flex: 1, paddingHorizontal: space.xs }}>
      <Words size="headline" weight="bold" center>
        {value}
      </Words>
      <Words size="small" tone="quiet" center>
        {label}
      </Words>
    </Panel>
  );
  return onPress ? (
    <Tappable label={joinPhrases([label, value], ': ')} onPress={onPress} style={{ flex: 1 }}>
      {card}
    </Tappable>
  ) : (
    card
  );
}

function Overview({ counts }: { counts: ReplyOf<typeof communityApi.overview> | undefined }): ReactElement {
  const go = useGo();
  const may = useMay();
  return (
    <>
      <Grid cellWidth={100} maxColumns={3}>
        <Count
          value={`${counts?.applications ?? '–'}`}
          label={phrase('To approve', '待审核')}
          onPress={may('people.manage') && (() => go.navigate('Approvals'))}
        />
        <Count
          value={counts ? `${counts.doorsOnline}/${counts.doors}` : '–'}
          label={phrase('Doors online', '门禁在线')}
          onPress={may('doors.manage') && (() => go.navigate('DoorRegistry'))}
        />
        <Count
          value={`${counts?.units ?? '–'}`}
          label={phrase('Units', '房屋')}
          onPress={may('units.manage') && (() => go.navigate('Units'))}
        />
      </Grid>
      {counts?.doors === 0 && may('doors.manage') && <SimulatedDoorOffer />}
      <Slot name="manageTop" props={{}} />
    </>
  );
}

export default function ManagePage(): ReactElement {
  const overview = useReply(communityApi.overview);
  const { isDesk, isLargeText } = useLayout();
  const hasTwoPanes = isDesk && !isLargeText;
  return (
    <Frame
      title={phrase('Manage', '管理')}
      reply={overview}
      actions={<Slot name="manageAction" props={{}} />}
    >
      <View style={styles.panes}>
        <View style={styles.watch}>
          <ScrollView
            {...scrollsByKeyboard}
            refreshControl={usePullToRefresh()}
            contentContainerStyle={[column, styles.content]}
          >
            <Overview counts={overview.data} />
            {!hasTwoPanes && <Menu />}
          </ScrollView>
        </View>
        {/* Scrolls by itself, so that the doors stay in view. */}
        {hasTwoPanes && (
          <ScrollView style={styles.menu} contentContainerStyle={[column, styles.content]}>
            <Menu />
          </ScrollView>
        )}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingBottom: space.xl },
  panes: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: 1280, alignSelf: 'center' },
  watch: { flex: 3 },
  menu: { flexGrow: 2, flexBasis: 0 },
});
