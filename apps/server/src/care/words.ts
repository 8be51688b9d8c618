import { alertTitle, gatewayOfflineNote } from '@smart-community/core/care/alerts';
import { unitLabel } from '@smart-community/core/people/units';
import { fixedMomentLabel } from '@smart-community/core/moments';
import { joinPhrases, type Phrase } from '@smart-community/core/phrase';
import { timeZoneOf } from '../communities/queries';
import { getUnit } from '../people/units';
import type { Db, Row } from '../platform/database/store';

/** The time is in the words, since a press held up by an outage must not read as new. */
export async function wordsOf(db: Db, alert: Row<'careAlerts'>): Promise<{ title: Phrase; body: Phrase }> {
  const { communityId, unitId } = alert;
  const when = fixedMomentLabel(alert.at, await timeZoneOf(db, communityId));
  return {
    title: alertTitle(alert.type, alert.name, alert.hours),
    body: joinPhrases([
      unitId && unitLabel(await getUnit(db, communityId, unitId)),
      when,
      alert.gatewayOffline === 1 && gatewayOfflineNote,
    ]),
  };
}
