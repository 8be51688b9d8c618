import { auditApi } from '@smart-community/core/audit/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/Buttons';
import { CalendarBox } from '../../components/forms/CalendarBox';
import { Labelled } from '../../components/forms/Fields';
import { SearchBox } from '../../components/Inputs';
import { ListPage, noMatches } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useCommunityTime } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';

const nothingYet = {
  icon: 'fact-check',
  title: phrase('No changes yet', '暂无记录'),
  hint: phrase('Every change that staff make is listed here.', '员工的每项更改都会记录在此。'),
} as const;

export default function AuditTrailPage(): ReactElement {
  const { moment } = useCommunityTime();
  const [search, setSearch] = useState('');
  const [day, setDay] = useState('');
  const dayLabel = phrase('On this day', '按日期');
  return (
    <ListPage
      title={phrase('Audit trail', '审计日志')}
      list={useList(auditApi.list, { query: { search: useSettled(search), day }, stored: false })}
      renderItem={({ what, userName, at }) => (
        <Row title={what} detail={joinPhrases([userName, moment(at)])} />
      )}
      empty={search || day ? noMatches : nothingYet}
    >
      <SearchBox
        label={phrase('Who, or what they changed', '操作人或操作内容')}
        value={search}
        onChange={setSearch}
      />
      <Labelled label={dayLabel}>
        <CalendarBox label={dayLabel} mode="date" value={day} onChange={setDay} />
      </Labelled>
      {day ? (
        <ActionButton
          variant="quiet"
          compact
          label={phrase('Show every day', '显示全部日期')}
          onPress={() => setDay('')}
        />
      ) : null}
    </ListPage>
  );
}
