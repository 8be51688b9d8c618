import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import { bookingApi, venueApi, type DeskBooking } from '@smart-community/core/venues/api';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton, IconButton } from '../../components/Buttons';
import { ListPage } from '../../components/ListPage';
import { OnlineOnly } from '../../components/OnlineOnly';
import { Row } from '../../components/Rows';
import { useCommunityTime, useMay } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useList } from '../../hooks/replies';
import { useNow } from '../../hooks/timing';
import { useGo, type Screens } from '../../navigation/types';
import { DayPicker } from './DayPicker';
import { bookingTag, spanLabel } from './wording';

function DeskRow({ booking, now }: { booking: DeskBooking; now: number }): ReactElement {
  const when = spanLabel(booking, useCommunityTime());
  const who = joinPhrases([booking.userName, booking.place]);
  const mayRevoke = useMay()(bookingApi.revoke.access) && Date.parse(booking.end) > now;
  const cancelling = phrase('Cancel the booking', '取消预约');
  const revoke = useAction(() => call(bookingApi.revoke, { params: { id: booking.id } }), {
    ask: {
      title: phrase('Cancel this booking?', '取消该预约？'),
      message: joinPhrases([when, who, phrase('They will be told.', '系统会通知对方。')], '\n'),
      action: cancelling,
      isDestructive: true,
    },
  });
  return (
    <Row
      title={when}
      detail={who}
      tag={bookingTag(booking, now)}
      end={mayRevoke && <IconButton icon="event-busy" label={cancelling} onPress={revoke.run} />}
    />
  );
}

export default function VenueDayPage({ venue }: Screens['VenueDay']): ReactElement {
  const go = useGo();
  const now = useNow(MINUTE);
  const [date, setDate] = useState(useCommunityTime().today);
  return (
    <ListPage
      title={venue.name}
      list={useList(venueApi.bookings, { params: { id: venue.id }, query: { date } })}
      renderItem={booking => <DeskRow booking={booking} now={now} />}
      empty={{
        icon: 'event-available',
        title: phrase('No bookings on this day', '当天没有预约'),
        hint: phrase('Choose another date to see its bookings.', '可选择其他日期查看。'),
      }}
      footer={
        <OnlineOnly>
          {disabled => (
            <ActionButton
              icon="qr-code-scanner"
              label={phrase('Scan to check in', '扫码签到')}
              disabled={disabled}
              onPress={() => go.navigate('VenueCheckIn', { venue })}
            />
          )}
        </OnlineOnly>
      }
    >
      <DayPicker date={date} onChange={setDate} />
    </ListPage>
  );
}
