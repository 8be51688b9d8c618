import { signInApi } from '@smart-community/core/accounts/sign-in';
import { photoApi } from '@smart-community/core/files/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { startSession } from '@smart-community/server/accounts/sessions';
import { ensureUser } from '@smart-community/server/accounts/users';
import { addMember } from '@smart-community/server/people/lifecycle';
import { readSettings } from '@smart-community/server/platform/settings';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { io } from 'socket.io-client';
import { ApiClient } from '../cli/api-client';
import { standInApi } from '../cli/stand-in/api';
import { NEVER_EXPIRES } from '../cli/stand-in/scenario';
import { startStandIn, type StandIn } from '../cli/stand-in/stand-in';
import { scratchDatabase } from './database';

export const freshEmail = () => `${randomUUID()}@example.com`;

export function drawPhoto(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#1E40AF' } })
    .jpeg()
    .toBuffer();
}

/** The real server and gateways on a scratch database, with the people and switches that tests need. */
export class World {
  standIn: StandIn;
  logs: string[] = [];
  private database;
  private sockets = [];

  /** `options` are `ServerOptions`, and `env` adds settings. */
  constructor(private readonly options: { env?: object; [option: string]: unknown } = {}) {}

  get url() {
    return this.standIn.url;
  }
  get server() {
    return this.standIn.server;
  }
  /** Someone who is not signed in. */
  get stranger() {
    return new ApiClient(this.url);
  }

  async start() {
    this.database ??= await scratchDatabase();
    const { env, ...options } = this.options;
    const PORT = this.standIn ? new URL(this.url).port : '0';
    this.standIn = await startStandIn({
      settings: readSettings({ PORT, ...this.database.env, ...env }),
      rateLimits: false,
      checkContracts: true,
      logTo: {
        write: line => {
          this.logs.push(line);
          if (line.includes('A request failed')) console.error(line);
        },
      },
      ...options,
    });
    return this;
  }

  /** Stops the server and its gateways, and starts them again on the same port and data. */
  async restart() {
    await this.standIn.close();
    await this.start();
  }

  async stop() {
    for (const socket of this.sockets) socket.disconnect();
    await this.standIn.close();
    await this.database.remove();
  }

  actor<Who extends { accessToken: string }>(who: Who, communityId?: string) {
    return Object.assign(new ApiClient(this.url, who.accessToken, communityId), who);
  }

  /** A new community with a gate, an admin, and per unit a resident with a home door. */
  async estate(size: { units?: number; events?: number } = {}) {
    const scenario = await this.stranger.call(standInApi.scenario, { body: size });
    const actor = <Who extends { accessToken: string }>(who: Who) => this.actor(who, scenario.communityId);
    return { ...scenario, admin: actor(scenario.admin), residents: scenario.residents.map(actor) };
  }

  /** Signs in with a sent code, as the app does. */
  async signIn(to = freshEmail()) {
    await this.stranger.call(signInApi.requestCode, { body: { to } });
    const tokens = await this.stranger.call(signInApi.verify, {
      body: { to, code: await this.codeSentTo(to) },
    });
    return this.actor({ ...tokens, address: to });
  }

  async codeSentTo(to: string) {
    return (await this.stranger.call(standInApi.outbox, { query: { to } })).code;
  }

  /** An active member, such as `{ role: 'staff', title: 'guard' }` or `{ role: 'family', unitId }`. */
  member(
    { communityId },
    { name = 'Test Member', address = freshEmail(), ...membership }: Record<string, string>,
  ) {
    return this.server.store.write(async tx => {
      const userId = await ensureUser(tx, address, name);
      const { id } = await addMember(this.server, tx, { communityId, userId, ...membership } as never);
      const tokens = await startSession(tx, { userId, deviceName: 'Test', accessLifetime: NEVER_EXPIRES });
      return this.actor({ ...tokens, userId, membershipId: id, address }, communityId);
    });
  }

  staff(estate, title: string, address = freshEmail()) {
    return this.member(estate, { role: 'staff', title, name: `Test ${title}`, address });
  }

  /** Someone whose application awaits approval. */
  async applicant(
    { communityId, residents },
    { unitId = residents[0].unitId, name = 'Test Applicant', livesAs = 'tenant' as const } = {},
  ) {
    const person = await this.signIn();
    const { id: proofId } = await person.call(photoApi.upload, { upload: await drawPhoto() });
    const body = { unitId, name, livesAs, proofId };
    const { id, userId } = await person.call(membershipApi.apply, { params: { id: communityId }, body });
    return Object.assign(person, { membershipId: id, userId, proofId });
  }

  /** Connects a phone's socket. `events` fills with `[name, payload]`. */
  async listen({ accessToken }) {
    const socket = io(this.url, { auth: { token: accessToken }, transports: ['websocket'], forceNew: true });
    this.sockets.push(socket);
    await new Promise((resolve, reject) => socket.once('stale', resolve).once('connect_error', reject));
    const events = [];
    socket.onAny((...event) => events.push(event));
    return {
      socket,
      events,
      named: (name: string) => events.filter(([sent]) => sent === name).map(([, payload]) => payload),
    };
  }

  now() {
    return this.server.clock.now();
  }

  advance(advanceMs: number) {
    return this.stranger.call(standInApi.clock, { body: { advanceMs } });
  }

  faults(body = {}) {
    return this.stranger.call(standInApi.faults, { body });
  }

  pulses(doorId: string) {
    return this.standIn.simulatedDoors.stateOf(doorId).pulses;
  }
}
