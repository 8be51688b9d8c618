import { phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import { getUser } from '../accounts/users';
import type { Row } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { wordsOf } from './words';

const PAUSE = 2 * MINUTE;
const MAX_TURNS = 15;
const AT_ONCE = 50;
const request = phrase(
  'Please check on them, and acknowledge in the app.',
  '请尽快查看情况，并在应用中确认。',
);

type RecipientRow = Row<'alertRecipients'>;

/** What each server is sending. It has no entry while stopped. */
const underWay = new WeakMap<Server, Set<Promise<void>>>();

async function isConnected({ io }: Server, { communityId, userId }: RecipientRow): Promise<boolean> {
  // A server that does not answer may have lost the phone too.
  const sockets = await io
    .in(rooms.user(communityId, userId))
    .fetchSockets()
    .catch(() => []);
  return sockets.length > 0;
}

/** False if every channel to this person failed. Having no channel is not a failure that a retry would mend. */
async function write(
  { store, courier, log }: Server,
  alert: Row<'careAlerts'>,
  userId: string,
): Promise<boolean> {
  const { phone, email } = await getUser(store.read, userId);
  const addresses = [phone, email]
    .filter(address => address !== null)
    .filter(address => courier.canReach(address));
  const { title, body } = await wordsOf(store.read, alert);
  // The server does not know a person's language.
  const letter = {
    subject: `${title.zh} / ${title.en}`.replace(/\s+/g, ' '),
    text: [title.zh, body.zh, request.zh, title.en, body.en, request.en].join('\n'),
    alert: { type: alert.type, name: alert.name },
  };
  for (const to of addresses) {
    try {
      await courier.send({ ...letter, to });
      return true;
    } catch (err) {
      log.warn({ err, alertId: alert.id }, 'A care alert’s e-mail or SMS failed');
    }
  }
  return addresses.length === 0;
}

/**
 * A phone that looks connected may be asleep, so it gets a second look after a pause. By then an sos
 * that nobody has acknowledged is written to everyone.
 */
async function consider(server: Server, recipient: RecipientRow): Promise<void> {
  const { store } = server;
  const { alertId, userId, letterTurns } = recipient;
  // Taking the turn also books the next one, so that a crash in mid-send loses nothing.
  const taken = await store.write(tx =>
    tx
      .updateTable('alertRecipients')
      .set({ letterTurns: letterTurns + 1, letterDueAt: letterTurns < MAX_TURNS ? tx.now + PAUSE : null })
      .where(where => where.and({ alertId, userId, letterTurns }))
      .where('letterDueAt', 'is not', null)
      .returning('alertId')
      .executeTakeFirst(),
  );
  const alert = await store.read
    .selectFrom('careAlerts')
    .selectAll()
    .where('id', '=', alertId)
    .executeTakeFirst();
  if (!taken || !alert) return;
  const isFirstLook = letterTurns === 0;
  const isWanted = (alert.type === 'sos' && !isFirstLook) || !(await isConnected(server, recipient));
  if (isWanted ? !(await write(server, alert, userId)) : isFirstLook) return;
  await store.write(tx =>
    tx
      .updateTable('alertRecipients')
      .set({ letterDueAt: null })
      .where(where => where.and({ alertId, userId }))
      .execute(),
  );
}

async function considerDue(server: Server): Promise<void> {
  const due = await server.store.read
    .selectFrom('alertRecipients')
    .selectAll()
    .where('letterDueAt', '<=', server.clock.now())
    .limit(AT_ONCE)
    .execute();
  const onFailure = (err: unknown): void =>
    server.log.error({ err }, 'A care alert’s letter will be tried again');
  await Promise.all(due.map(recipient => consider(server, recipient).catch(onFailure)));
}

/** Returns at once, since a slow mail server must hold up neither an alert nor the other timed rules. */
export function sendDueLetters(server: Server): void {
  const running = underWay.get(server);
  if (!running) return;
  const work = considerDue(server)
    .catch((err: unknown) => server.log.error({ err }, 'Care alerts’ letters could not be read'))
    .finally(() => running.delete(work));
  running.add(work);
}

/** Lets letters go out until the returned function is called, which waits for those under way. */
export async function startLetters(server: Server): Promise<() => Promise<void>> {
  const running = new Set<Promise<void>>();
  underWay.set(server, running);
  return async () => {
    underWay.delete(server);
    await Promise.all(running);
  };
}
