import { phrase } from '@smart-community/core/phrase';
import { bookingApi } from '@smart-community/core/venues/api';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { BookingRow } from './BookingRow';

export default function BookingsPage(): ReactElement {
  return (
    <ListPage
      title={phrase('All my bookings', '全部预约')}
      list={useList(bookingApi.list)}
      renderItem={booking => <BookingRow booking={booking} />}
      empty={{
        icon: 'event',
        title: phrase('No bookings yet', '暂无预约'),
        hint: phrase('Go back and choose a venue.', '请返回并选择场地。'),
      }}
    />
  );
}
