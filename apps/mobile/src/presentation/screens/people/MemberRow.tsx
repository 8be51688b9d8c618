import { displayAddress } from '@smart-community/core/accounts/api';
import { roleName, type Member, type MembershipStatus } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '../../components/Rows';
import type { TagProps } from '../../components/Tag';
import { useCommunityTime } from '../../hooks/account';
import { useLastDay } from './last-day';

export const statusTags: Record<MembershipStatus, TagProps> = {
  pending: { label: phrase('Pending', '待审核'), tone: 'caution' },
  active: { label: phrase('Active', '有效'), tone: 'good' },
  rejected: { label: phrase('Rejected', '已驳回'), tone: 'bad' },
  removed: { label: phrase('Ended', '已终止'), tone: 'neutral' },
};

export function MemberRow({ member, onPress }: { member: Member; onPress?(): void }): ReactElement {
  const lastDay = useLastDay().words(member.endsAt);
  const detail = joinPhrases([
    member.unit && unitLabel(member.unit),
    roleName(member),
    member.isHead && phrase('Head', '户主'),
    !member.livesHere && phrase('Has let the home', '已整租'),
    lastDay,
  ]);
  return (
    <Row
      icon={member.unit ? 'person' : 'badge'}
      title={member.name}
      detail={detail}
      tag={!onPress && statusTags[member.status]}
      onPress={onPress}
    />
  );
}

export function MemberFacts({ member }: { member: Member }): ReactElement {
  const address = member.phone ?? member.email;
  return (
    <RowGroup>
      <MemberRow member={member} />
      <Row
        icon="contact-phone"
        title={address ? displayAddress(address) : phrase('No smartphone', '无智能手机')}
        detail={address && phrase('Signs in with', '登录方式')}
      />
      <Row
        icon="event"
        title={useCommunityTime().moment(member.createdAt)}
        detail={phrase('Applied or added', '申请或添加时间')}
      />
    </RowGroup>
  );
}
