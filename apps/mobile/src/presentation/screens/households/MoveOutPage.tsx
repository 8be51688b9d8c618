import { moveOutApi, type MoveOutPreview } from '@smart-community/core/people/move-out';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { Toggle } from '../../components/Inputs';
import { Panel, Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded } from '../../components/States';
import { useAccount, useMay } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { HousemateRow } from './HousemateRow';

const NAMED_DOORS = 8;

function Consequences({ people, staying, doors, keys, passes, invitations }: MoveOutPreview): ReactElement {
  const doorNames =
    doors
      .slice(0, NAMED_DOORS)
      .map(({ name }) => name)
      .join(', ') + (doors.length > NAMED_DOORS ? '…' : '');
  return (
    <>
      <Section title={phrase('Who leaves', '迁出人员')}>
        <RowGroup>
          {people.map(member => (
            <HousemateRow key={member.id} member={member} tone="bad" />
          ))}
        </RowGroup>
      </Section>
      <Section title={phrase('What ends at once', '立即失效')}>
        <RowGroup>
          <Row
            icon="door-front"
            title={phrase(`Doors: ${doors.length}`, `门禁：${doors.length} 个`)}
            detail={doorNames}
          />
          <Row
            icon="qr-code"
            title={phrase(`Phone keys: ${keys}`, `手机钥匙：${keys} 把`)}
            detail={phrase('My Code and Bluetooth at those doors', '上述门禁的“我的码”和蓝牙开门')}
          />
          <Row
            icon="confirmation-number"
            title={phrase(`Visitor passes: ${passes}`, `访客通行证：${passes} 张`)}
          />
          {invitations > 0 && (
            <Row
              icon="schedule-send"
              title={phrase(`Open invitations: ${invitations}`, `待接受邀请：${invitations} 个`)}
            />
          )}
        </RowGroup>
      </Section>
      {staying.length > 0 && (
        <Section title={phrase('Who stays', '继续居住')}>
          <RowGroup>
            {staying.map(member => (
              <HousemateRow key={member.id} member={member} tone="good" />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export default function MoveOutPage(params: Screens['MoveOut']): ReactElement {
  const go = useGo();
  const { memberships } = useAccount();
  const [wholeHousehold, setWholeHousehold] = useState(false);
  const preview = useReply(moveOutApi.preview, {
    params,
    query: { wholeHousehold: String(wholeHousehold) },
    stored: false,
  });
  const { people = [], staying = [] } = preview.data ?? {};
  const isOwn = (id: string): boolean => memberships.some(own => own.id === id);
  const isOffice = useMay()('people.manage') && ![...people, ...staying].some(({ id }) => isOwn(id));
  const carryOut = useAction(() => call(moveOutApi.carryOut, { params, body: { wholeHousehold } }), {
    success: phrase('Access has ended', '权限已终止'),
    // The office goes on to see which doors have confirmed it.
    onDone: () => (isOwn(params.id) ? go.popToTop() : isOffice ? go.popTo('Member', params) : go.goBack()),
  });
  return (
    <Page
      title={people[0]?.title ? phrase('Leaving the staff', '离职') : phrase('Move-out', '迁出')}
      reply={preview}
      footer={
        preview.data && (
          <ActionButton
            variant="danger"
            label={phrase('End access now', '立即终止权限')}
            busy={carryOut.isBusy}
            onPress={carryOut.run}
          />
        )
      }
    >
      {isOffice && (wholeHousehold || staying.length > 0) && (
        <Panel>
          <Toggle
            label={phrase('The whole household is leaving', '全户迁出')}
            value={wholeHousehold}
            onChange={setWholeHousehold}
          />
        </Panel>
      )}
      <Loaded reply={preview}>{data => <Consequences {...data} />}</Loaded>
    </Page>
  );
}
