import { phrase } from '@smart-community/core/phrase';
import { bookingApi, venueApi } from '@smart-community/core/venues/api';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/Buttons';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { RowsAbove } from '../../components/RowsAbove';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { BookingRow } from './BookingRow';
import { hoursOf } from './wording';

export default function VenuesPage(): ReactElement {
  const go = useGo();
  const upcoming = useList(bookingApi.list, { query: { when: 'upcoming' } }).data ?? [];
  return (
    <ListPage
      title={phrase('Venue Booking', '场地预约')}
      actions={
        <IconButton
          icon="history"
          label={phrase('All my bookings', '全部预约')}
          onPress={() => go.navigate('Bookings')}
        />
      }
      list={useList(venueApi.list)}
      renderItem={venue => (
        <Row
          icon="sports-tennis"
          tone="good"
          title={venue.name}
          detail={hoursOf(venue)}
          onPress={() => go.navigate('BookVenue', { venue })}
        />
      )}
      empty={{
        icon: 'sports-tennis',
        title: phrase('No venues yet', '暂无场地'),
        hint: phrase('Ask the office which rooms and courts can be booked.', '请向物业咨询可预约的场地。'),
      }}
    >
      {upcoming.length > 0 && (
        <RowsAbove title={phrase('My bookings', '我的预约')} listTitle={phrase('Choose a venue', '选择场地')}>
          {upcoming.map(booking => (
            <BookingRow key={booking.id} booking={booking} />
          ))}
        </RowsAbove>
      )}
    </ListPage>
  );
}
