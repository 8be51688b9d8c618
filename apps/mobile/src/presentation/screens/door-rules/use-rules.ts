import { doorRulesApi, type DoorRules } from '@smart-community/core/doors/rules';
import { SECOND } from '@smart-community/core/time';
import { useReply, type Reply } from '../../hooks/replies';
import { useNow } from '../../hooks/timing';

/** A door's rules, in which a hold runs out on time with no word from the server. */
export function useRules(id: string): Reply<DoorRules> {
  const reply = useReply(doorRulesApi.get, { params: { id }, stored: false });
  const now = useNow(SECOND);
  const { data } = reply;
  return data?.hold && Date.parse(data.hold.until) <= now
    ? { ...reply, data: { ...data, hold: null } }
    : reply;
}
