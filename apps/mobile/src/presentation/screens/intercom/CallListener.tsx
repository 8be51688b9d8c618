import { callApi, type IntercomCall } from '@smart-community/core/intercom/calls';
import { phrase } from '@smart-community/core/phrase';
import { useEffect, useState, type ReactElement } from 'react';
import { refreshReplies } from '../../../data/cache';
import { liveEvents } from '../../../data/live';
import { serverNow } from '../../../data/server-clock';
import { useSettings } from '../../../data/settings';
import {
  reach,
  startListeningService,
  startRinging,
  stopListeningService,
} from '../../../infrastructure/ringer';
import { useSay } from '../../hooks/appearance';
import { useReply } from '../../hooks/replies';
import { showToast } from '../../stores/feedback';
import { useLock } from '../profile/AppLock';
import { CallScreen } from './CallScreen';

const INTERCOM = phrase('Intercom', '可视对讲');

const isRingingHere = ({ status, isOutgoing }: IntercomCall): boolean => status === 'ringing' && !isOutgoing;
const timeLeftOf = ({ endsAt }: IntercomCall): number => Date.parse(endsAt) - serverNow();

function useListeningService(): void {
  const say = useSay();
  const isWanted = useSettings(settings => settings.ringsInPocket) && reach === 'service';
  useEffect(() => {
    if (!isWanted) return;
    startListeningService({
      id: 'listening',
      title: say(INTERCOM),
      body: say(phrase('Listening for calls', '正在等待呼叫')),
      channelName: say(phrase('Staying connected', '保持连接')),
    }).catch(() =>
      showToast(phrase('Calls will ring only while the app is open', '仅在应用打开时才会响铃'), 'caution'),
    );
    return () => void stopListeningService().catch(() => {});
  }, [isWanted, say]);
}

function CurrentCall({
  listed,
  onOver,
}: {
  listed: IntercomCall;
  onOver(id: string): void;
}): ReactElement | null {
  const say = useSay();
  // This phone's own answer counts before the list has caught up with it.
  const [answered, setAnswered] = useState<IntercomCall | null>(null);
  const current = answered ?? listed;
  const isProved = useLock(lock => lock.isProved);
  const isLocked = useSettings(settings => settings.hasAppLock) && !isProved;
  const [isRinging, from] = [isRingingHere(current), say(current.otherEnd)];
  const { id, endsAt } = current;

  // By this phone's own timer, since the news that the call has ended may never arrive.
  useEffect(() => {
    const timer = setTimeout(() => onOver(id), Date.parse(endsAt) - serverNow());
    return () => clearTimeout(timer);
  }, [id, endsAt, onOver]);

  useEffect(() => {
    if (!isRinging) return;
    const title = say(phrase('Incoming video call', '视频呼叫来电'));
    return startRinging(
      { id, title, body: from, channelName: say(INTERCOM) },
      Date.parse(endsAt) - serverNow(),
    );
  }, [isRinging, id, from, endsAt, say]);

  return isLocked ? null : (
    <CallScreen current={current} onAnswered={setAnswered} onHungUp={() => onOver(id)} />
  );
}

/** Rings, and covers the app, for as long as this phone has a call. */
export default function CallListener(): ReactElement | null {
  const calls = useReply(callApi.current, { stored: false }).data?.items ?? [];
  const [overIds, setOverIds] = useState<string[]>([]);
  const [noteOver] = useState(() => (id: string) => setOverIds(ids => [...ids, id]));
  useListeningService();

  useEffect(() => {
    const refresh = (): void => void refreshReplies([callApi.current.path]);
    const stops = [liveEvents.listen('call:ring', refresh), liveEvents.listen('call:end', refresh)];
    return () => stops.forEach(stop => stop());
  }, []);

  const live = calls.filter(call => !overIds.includes(call.id) && timeLeftOf(call) > 0);
  const shown = live.find(call => !isRingingHere(call)) ?? live[0];
  return shown ? <CurrentCall key={shown.id} listed={shown} onOver={noteOver} /> : null;
}
