// The page on a tablet at a door: pairs once, dials a home or the gatehouse, and frames the stream page.
import { urlOf, type ReplyOf, type RequestOf, type Route } from '@smart-community/core/api/route';
import { tabletApi, type StationCall } from '@smart-community/core/intercom/stations';
import { isLive } from '@smart-community/core/intercom/status';
import { languageOf, phrase, say, type Phrase } from '@smart-community/core/phrase';
import type { PageReport } from '@smart-community/core/streams/protocol';
import { SECOND } from '@smart-community/core/time';

const KEY = 'station.key';
const CHECK_IN_EVERY = 30 * SECOND;
const REQUEST_TIMEOUT = 8 * SECOND;
/** What one visitor left on the screen is cleared for the next. */
const IDLE_AFTER = 30 * SECOND;

const views = {
  pairing: ['pairing'],
  dialling: ['dialling', 'gatehouse'],
  calling: ['calling'],
  missed: ['gatehouse', 'again'],
};
const words = {
  title: phrase('Door station', '门口机'),
  offline: phrase('No connection. Please try again in a moment', '网络中断，请稍后再试'),
  ringing: phrase('Ringing…', '正在呼叫…'),
  answered: phrase('Connected', '已接通'),
  ended: phrase('The call has ended', '通话已结束'),
  missed: phrase('Nobody answered', '无人接听'),
  tryGatehouse: phrase('Nobody answered. You can call the gatehouse instead', '无人接听，您可以改为呼叫门卫'),
  opened: phrase('The door has been opened. Please come in', '门已打开，请进'),
  noCamera: phrase('This tablet’s camera or microphone is not available', '此平板的摄像头或麦克风不可用'),
};

const part = <Kind = HTMLElement>(id: string): Kind => document.getElementById(id) as Kind;
const number = part<HTMLInputElement>('number');
const building = part<HTMLSelectElement>('building');

let language = languageOf(navigator.language);
let station: ReplyOf<typeof tabletApi.checkIn> | null = null;
let view: keyof typeof views = 'dialling';
let notice: Phrase | string = '';
let current: { id: string; isToHome: boolean; trouble?: Phrase } | null = null;
let idle: number | undefined;

class Refusal extends Error {}

const key = (): string => localStorage.getItem(KEY) ?? '';

async function call<R extends Route>(route: R, request: RequestOf<R>): Promise<ReplyOf<R>> {
  const response = await fetch(urlOf(route, request), {
    method: route.method,
    headers: { 'content-type': 'application/json', 'accept-language': language },
    body: JSON.stringify(request.body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT),
  });
  const reply = await response.json();
  if (response.ok) return reply;
  if (reply.code === 'station_unpaired') localStorage.removeItem(KEY);
  throw new Refusal(reply.message);
}

function draw(): void {
  document.documentElement.lang = language;
  part('door').textContent = station?.doorName ?? words.title[language];
  part('notice').textContent = say(notice, language);
  for (const label of document.querySelectorAll<HTMLElement>('[data-en]'))
    label.textContent = label.dataset[language]!;
  for (const id of Object.values(views).flat()) part(id).hidden = !views[view].includes(id);
  const buildings = station?.buildings ?? [];
  if (buildings.length === 0) part('dialling').hidden = true;
  const labels = buildings.map(({ label }) => label[language]);
  // Left alone when nothing changed, since a visitor may have the list open.
  if (labels.join() === [...building.options].map(({ text }) => text).join()) return;
  const chosen = Math.max(0, building.selectedIndex);
  building.replaceChildren(...labels.map(label => new Option(label)));
  building.selectedIndex = Math.min(chosen, labels.length - 1);
}

function show(next: typeof view, said: typeof notice = ''): void {
  [view, notice] = [key() ? next : 'pairing', said];
  if (view !== 'calling') {
    current = null;
    part('picture').replaceChildren();
  }
  clearTimeout(idle);
  if (said && view !== 'calling') idle = setTimeout(() => show('dialling'), IDLE_AFTER);
  draw();
}

function showTrouble(error: unknown): void {
  show(view, error instanceof Refusal ? error.message : words.offline);
}

async function checkIn(): Promise<void> {
  if (!key()) return;
  station = await call(tabletApi.checkIn, { body: { key: key() } });
  if (notice === words.offline) notice = '';
  draw();
}

function showCall({ id, status, doorOpened }: StationCall): void {
  if (current?.id !== id) return;
  const said = doorOpened ? words.opened : words[status];
  if (isLive(status)) show('calling', (!doorOpened && current.trouble) || said);
  else if (status === 'missed' && current.isToHome && !doorOpened) show('missed', words.tryGatehouse);
  else show('dialling', said);
}

async function follow(): Promise<void> {
  if (current) showCall(await call(tabletApi.follow, { params: current, body: { key: key() } }));
}

async function dial(isToHome: boolean): Promise<void> {
  const picked = station?.buildings[building.selectedIndex];
  const unit = isToHome && picked ? { ...picked, number: number.value } : undefined;
  const { link, ...started } = await call(tabletApi.dial, { body: { key: key(), unit } });
  const frame = Object.assign(document.createElement('iframe'), {
    title: words.title[language],
    allow: 'autoplay; camera; microphone',
    src: link.path,
  });
  part('picture').replaceChildren(frame);
  number.value = '';
  current = { id: started.id, isToHome };
  showCall(started);
}

async function hangUp(): Promise<void> {
  const ending = current;
  show('dialling');
  if (ending) await call(tabletApi.hangUp, { params: ending, body: { key: key() } });
}

async function pair(): Promise<void> {
  const code = part<HTMLInputElement>('code');
  localStorage.setItem(KEY, (await call(tabletApi.pair, { body: { code: code.value } })).key);
  code.value = '';
  show('dialling');
  await checkIn();
}

/** One at a time, so that a double tap rings once. */
function on(id: string, name: 'click' | 'submit', work: () => Promise<void>): void {
  let running: Promise<unknown> | null = null;
  part(id).addEventListener(name, event => {
    event.preventDefault();
    running ??= work()
      .catch(showTrouble)
      .finally(() => (running = null));
  });
}

on('pairing', 'submit', pair);
on('dialling', 'submit', () => dial(true));
on('gatehouse', 'click', () => dial(false));
on('hang-up', 'click', hangUp);
part('again').onclick = () => show('dialling');
part('language').onclick = () => {
  language = language === 'en' ? 'zh' : 'en';
  draw();
};

for (const digit of [...'123456789-0⌫']) {
  const button = Object.assign(document.createElement('button'), { type: 'button', textContent: digit });
  button.onclick = () =>
    (number.value = digit === '⌫' ? number.value.slice(0, -1) : (number.value + digit).slice(0, 20));
  part('keys').append(button);
}

addEventListener('message', ({ origin, data }) => {
  if (origin !== location.origin || !current) return;
  const report = JSON.parse(data) as PageReport;
  if (report.state === 'noCamera') current.trouble = words.noCamera;
  if (report.state === 'failed') current.trouble = report.words;
  follow().catch(showTrouble);
});

setInterval(() => follow().catch(showTrouble), SECOND);
setInterval(() => checkIn().catch(showTrouble), CHECK_IN_EVERY);
show('dialling');
checkIn().catch(showTrouble);
