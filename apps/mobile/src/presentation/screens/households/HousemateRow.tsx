import type { Actor, Housemate } from '@smart-community/core/people/households';
import { roleName } from '@smart-community/core/people/memberships';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Row, type RowProps } from '../../components/Rows';
import { useAccount } from '../../hooks/account';
import { useLastDay } from '../people/last-day';

/** What the person signed in is to this home. */
export function useActor(unitId: string): Actor {
  return useAccount().homes.find(home => home.unitId === unitId) ?? 'office';
}

export function HousemateRow({ member, ...row }: { member: Housemate } & Partial<RowProps>): ReactElement {
  const isSelf = useAccount().user.id === member.userId;
  return (
    <Row
      icon={member.title ? 'badge' : member.signsIn ? 'person' : 'phonelink-off'}
      title={member.name}
      detail={joinPhrases([
        isSelf && phrase('You', '本人'),
        roleName(member),
        !member.livesHere && phrase('Has let the home', '已整租'),
        !member.signsIn && phrase('No smartphone', '无智能手机'),
        useLastDay().words(member.endsAt),
      ])}
      tag={member.isHead && { label: phrase('Head', '户主'), tone: 'brand' }}
      {...row}
    />
  );
}
