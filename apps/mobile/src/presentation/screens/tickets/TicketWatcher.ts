import { ticketApi } from '@smart-community/core/tickets/api';
import { useEffect } from 'react';
import { liveEvents } from '../../../data/live';

const paths = [ticketApi.list, ticketApi.get, ticketApi.board].map(({ path }) => path);

/** Fetches tickets again on `ticket:update`. Going by way of `stale` makes a burst cost one fetch. */
export default function TicketWatcher(): null {
  useEffect(() => liveEvents.listen('ticket:update', () => liveEvents.emit('stale', { paths })), []);
  return null;
}
