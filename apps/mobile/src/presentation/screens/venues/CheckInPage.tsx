import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { venueApi, type CheckIn } from '@smart-community/core/venues/api';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { call } from '../../../data/api';
import { Panel } from '../../components/Layout';
import { Message, type MessageProps } from '../../components/States';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import type { Screens } from '../../navigation/types';
import { FindingCard } from '../my-code/FindingCard';
import { Scanner } from '../my-code/Scanner';
import { spanLabel } from './wording';

const looks = {
  checkedIn: { icon: 'check-circle', tone: 'good', title: phrase('Checked in', '签到成功') },
  again: { icon: 'done-all', tone: 'good', title: phrase('Already checked in', '此前已签到') },
  none: {
    icon: 'event-busy',
    tone: 'bad',
    title: phrase('No booking here now', '当前没有该场地的预约'),
    hint: phrase('Check-in opens 15 minutes before a booking starts.', '预约开始前 15 分钟起可以签到。'),
  },
} satisfies Record<string, MessageProps>;

const hasBooking = ({ booking }: CheckIn): boolean => booking !== null;

function CheckInCard({ verdict, person, booking, wasAlreadyIn }: CheckIn): ReactElement {
  const time = useCommunityTime();
  if (!person) return <FindingCard verdict={verdict} person={null} />;
  return (
    <View role="alert">
      <Panel>
        <Message {...looks[!booking ? 'none' : wasAlreadyIn ? 'again' : 'checkedIn']}>
          <Words size="headline" weight="bold" center>
            {person.name}
          </Words>
          <Words tone="quiet" center>
            {joinPhrases([...person.places, booking && spanLabel(booking, time)], '\n')}
          </Words>
        </Message>
      </Panel>
    </View>
  );
}

export default function CheckInPage({ venue: { id, name } }: Screens['VenueCheckIn']): ReactElement {
  const check = useCallback(
    (code: string) => call(venueApi.checkIn, { params: { id }, body: { code } }),
    [id],
  );
  return (
    <Scanner title={joinPhrases([phrase('Check-in', '签到'), name])} check={check} isGood={hasBooking}>
      {result => <CheckInCard {...result} />}
    </Scanner>
  );
}
