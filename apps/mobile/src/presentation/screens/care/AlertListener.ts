import { alertApi } from '@smart-community/core/care/alerts';
import { useEffect } from 'react';
import { refreshReplies } from '../../../data/cache';
import { liveEvents } from '../../../data/live';

/** Fetches a new alert at once. Screens draw only the stored list, so one that was missed shows once on return. */
export default function AlertListener(): null {
  useEffect(() => liveEvents.listen('alert:new', () => void refreshReplies([alertApi.list.path])), []);
  return null;
}
