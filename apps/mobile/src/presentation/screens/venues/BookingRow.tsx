import { phrase } from '@smart-community/core/phrase';
import { SECOND } from '@smart-community/core/time';
import { bookingApi, bookingProblems, type Booking } from '@smart-community/core/venues/api';
import { canCancel } from '@smart-community/core/venues/slots';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { OnlineOnly } from '../../components/OnlineOnly';
import { Row } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useNow } from '../../hooks/timing';
import { bookingTag, spanLabel } from './wording';

/** One's own booking. While it stands, it opens a sheet from which to cancel it. */
export function BookingRow({ booking }: { booking: Booking }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const now = useNow(30 * SECOND);
  const when = spanLabel(booking, useCommunityTime());
  const stands = booking.status === 'booked' && Date.parse(booking.end) > now;
  const cancel = useAction(
    () => call(bookingApi.cancel, { params: { id: booking.id } }).finally(() => setOpen(false)),
    { success: phrase('The booking is cancelled', '预约已取消') },
  );
  return (
    <>
      <Row
        icon="event"
        title={booking.venueName}
        detail={when}
        tag={bookingTag(booking, now)}
        onPress={stands ? () => setOpen(true) : undefined}
      />
      {isOpen && (
        <Sheet title={booking.venueName} onClose={() => setOpen(false)}>
          <Words size="lead">{when}</Words>
          <Callout
            icon="qr-code-2"
            words={phrase('Show My Code at the venue to check in.', '到场后请出示“我的码”签到。')}
          />
          {canCancel(Date.parse(booking.start), now) ? (
            <OnlineOnly>
              {disabled => (
                <ActionButton
                  variant="danger"
                  label={phrase('Cancel the booking', '取消预约')}
                  disabled={disabled}
                  busy={cancel.isBusy}
                  onPress={cancel.run}
                />
              )}
            </OnlineOnly>
          ) : (
            <Callout tone="neutral" words={bookingProblems.tooLate().words} />
          )}
        </Sheet>
      )}
    </>
  );
}
