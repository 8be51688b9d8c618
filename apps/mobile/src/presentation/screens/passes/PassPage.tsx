import { spacedPin } from '@smart-community/core/doors/pass-code';
import { passApi, type Pass } from '@smart-community/core/passes/api';
import { visitRule } from '@smart-community/core/passes/wording';
import { phrase } from '@smart-community/core/phrase';
import { SECOND } from '@smart-community/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { QrCode } from '../../components/QrCode';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded } from '../../components/States';
import { Tag } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import { useReply } from '../../hooks/replies';
import { useNow } from '../../hooks/timing';
import type { Screens } from '../../navigation/types';
import { OfflineDoorsNote } from './OfflineDoorsNote';
import { statusAt, statusTag, stillWorks, validityOf } from './pass-state';
import { SharePass } from './SharePass';

function RevokeButton({ pass: { id, visitorName } }: { pass: Pass }): ReactElement {
  const label = phrase('Revoke the pass', '撤销通行证');
  return (
    <AskFirstButton
      label={label}
      question={phrase('Revoke this pass?', '撤销此通行证？')}
      consequence={phrase(
        `${visitorName}’s code, PIN and link stop working.`,
        `${visitorName}的二维码、密码和链接将失效。`,
      )}
      act={() => call(passApi.revoke, { params: { id } })}
    />
  );
}

function PassDetails({ pass }: { pass: Pass }): ReactElement {
  const time = useCommunityTime();
  const now = useNow(SECOND);
  const works = stillWorks(pass, now);
  const isRevoked = pass.status === 'revoked' && now < Date.parse(pass.validTo);
  return (
    <>
      {(works || isRevoked) && <OfflineDoorsNote doors={pass.doors} isRevoked={isRevoked} />}
      <Panel gap="sm" style={styles.ticket}>
        <Words size="title" weight="bold" center>
          {pass.visitorName}
        </Words>
        <Tag {...statusTag(statusAt(pass, now))} />
        {works ? (
          <>
            <QrCode value={pass.code} label={phrase('The pass’s QR code', '通行证二维码')} size={240} />
            <Words size="small" tone="quiet">
              {phrase('Keypad PIN', '键盘密码')}
            </Words>
            <Words size="headline" weight="bold" center selectable>
              {spacedPin(pass.pin)}
            </Words>
          </>
        ) : (
          <Words tone="quiet" center>
            {phrase(
              'This pass has ended. For another visit, make a new one.',
              '此通行证已失效，如需再次来访请重新邀请。',
            )}
          </Words>
        )}
      </Panel>
      {works && <SharePass pass={pass} />}
      <RowGroup>
        {pass.firstUsedAt && (
          <Row
            icon="login"
            tone="good"
            title={time.moment(pass.firstUsedAt)}
            detail={phrase('Arrived', '到达时间')}
          />
        )}
        <Row icon="schedule" title={validityOf(pass, time)} detail={visitRule(pass.allowsReentry)} />
        {pass.doors.length > 0 && (
          <Row
            icon="meeting-room"
            title={pass.doors.map(({ name }) => name).join(' · ')}
            detail={phrase('Doors', '可通行的门')}
          />
        )}
        {pass.plate && (
          <Row icon="directions-car" title={pass.plate} detail={phrase('Car plate', '车牌号')} />
        )}
      </RowGroup>
      {works && <RevokeButton pass={pass} />}
    </>
  );
}

export default function PassPage({ id }: Screens['Pass']): ReactElement {
  const reply = useReply(passApi.get, { params: { id } });
  return (
    <Page title={phrase('Visitor pass', '访客通行证')} reply={reply}>
      <Loaded reply={reply}>{pass => <PassDetails pass={pass} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ ticket: { alignItems: 'center' } });
