import { type Clock, Timer } from '@greenbook/engine';
import { type ClosingCode, type DeviceFrame, deviceFrame, type HostFrame, LINK_VERSION } from '@greenbook/host-link';
import type { Devices } from '../storage/devices.ts';
import { DeviceSession, describeIssue } from './device-session.ts';
import type { Peer, ServedDesk } from './served-desk.ts';

const HELLO_MS = 10_000;
/** A device answers the heartbeats, so one that says nothing for this long has gone. */
const SILENCE_MS = 60_000;
const CHECK_MS = 1000;
/** Room for Cash out all on a large account. */
const MOST_FRAMES_A_SECOND = 500;
const MOST_CONNECTIONS_A_DEVICE = 8;

const REASONS: Record<ClosingCode, string> = {
  NOT_PAIRED: 'The host does not know this device. It may have been revoked. Pair it again.',
  BAD_CODE: 'That code is wrong, used or over ten minutes old. Run "greenbook host pair" for a new one.',
  BAD_FRAME: 'The host could not read a frame.',
  TOO_FAST: `The host takes ${MOST_FRAMES_A_SECOND} frames a second at most.`,
  TOO_MANY: `A device may have ${MOST_CONNECTIONS_A_DEVICE} connections at most, so its oldest was closed.`,
  WRONG_VERSION: 'The app and the host are different versions. Update the older one.',
};

export interface LinkServerParts {
  desk(): ServedDesk;
  devices: Pick<Devices, 'pair' | 'withKey' | 'isPaired'>;
  clock: Clock;
  log(line: string): void;
}

/** What a transport tells of one connection. */
export interface PeerEvents {
  onFrame(text: string): void;
  onClose(): void;
}

interface Connection {
  peer: Peer;
  session: DeviceSession | undefined;
  heardAt: number;
  second: { startedAt: number; frames: number };
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Decides who gets in, over any transport. Until a connection has shown a key, it is told nothing. */
export class LinkServer {
  private readonly parts: LinkServerParts;
  private readonly connections = new Set<Connection>();
  private readonly timer: Timer;

  constructor(parts: LinkServerParts) {
    this.parts = parts;
    this.timer = new Timer(parts.clock);
  }

  get hasDevices(): boolean {
    return [...this.connections].some(({ session }) => session !== undefined);
  }

  accept(peer: Peer): PeerEvents {
    const now = this.parts.clock.now();
    const connection: Connection = { peer, session: undefined, heardAt: now, second: { startedAt: now, frames: 0 } };
    this.connections.add(connection);
    if (!this.timer.pending) this.timer.set(CHECK_MS, () => this.check());
    return { onFrame: (text) => this.receive(connection, text), onClose: () => this.drop(connection) };
  }

  /** Devices connect again by themselves. */
  dropAll(): void {
    for (const connection of this.connections) this.drop(connection);
    this.timer.clear();
  }

  private receive(connection: Connection, text: string): void {
    if (!this.connections.has(connection)) return;
    const now = this.parts.clock.now();
    connection.heardAt = now;
    if (now - connection.second.startedAt >= 1000) connection.second = { startedAt: now, frames: 0 };
    if (++connection.second.frames > MOST_FRAMES_A_SECOND) return this.refuse(connection, 'TOO_FAST');
    const { data: frame, error } = deviceFrame.safeParse(parse(text));
    if (error) return this.refuse(connection, 'BAD_FRAME', describeIssue(error));
    try {
      this.take(connection, frame);
    } catch (fault) {
      // Nothing that one device does may end the process, and the stops with it.
      this.parts.log(`A device was dropped after a fault: ${(fault as Error).message}`);
      this.drop(connection);
    }
  }

  private take(connection: Connection, frame: DeviceFrame): void {
    const { session } = connection;
    if (frame.type === 'pair' || frame.type === 'hello') {
      if (session) this.refuse(connection, 'BAD_FRAME', 'It has said hello already.');
      else if (frame.type === 'pair') this.pair(connection, frame.code, frame.name);
      else this.greet(connection, frame.version, frame.key);
    } else if (!session || (frame.type !== 'ack' && !this.parts.devices.isPaired(session.device.id))) {
      this.refuse(connection, 'NOT_PAIRED');
    } else if (session.hasWrongTime()) this.drop(connection);
    else session.receive(frame);
  }

  private pair(connection: Connection, code: string, name: string): void {
    const key = this.parts.devices.pair(code, name);
    if (key === undefined) return this.refuse(connection, 'BAD_CODE');
    this.parts.log(`Paired with ${name}.`);
    this.drop(connection, { type: 'paired', key });
  }

  private greet(connection: Connection, version: number, key: string): void {
    const { devices, desk, clock } = this.parts;
    if (version !== LINK_VERSION) return this.refuse(connection, 'WRONG_VERSION');
    const device = devices.withKey(key);
    if (!device) return this.refuse(connection, 'NOT_PAIRED');
    const [oldest, ...others] = [...this.connections].filter(({ session }) => session?.device.id === device.id);
    if (oldest && others.length + 1 >= MOST_CONNECTIONS_A_DEVICE) this.refuse(oldest, 'TOO_MANY');
    connection.session = new DeviceSession(device, desk(), connection.peer, clock);
  }

  private check(): void {
    const { clock, devices } = this.parts;
    for (const connection of this.connections) {
      const { session, heardAt } = connection;
      if (session && !devices.isPaired(session.device.id)) this.refuse(connection, 'NOT_PAIRED');
      else if (session?.hasWrongTime() || clock.now() - heardAt >= (session ? SILENCE_MS : HELLO_MS))
        this.drop(connection);
    }
    if (this.connections.size > 0) this.timer.set(CHECK_MS, () => this.check());
  }

  private refuse(connection: Connection, code: ClosingCode, detail = ''): void {
    this.drop(connection, { type: 'closing', code, message: `${REASONS[code]} ${detail}`.trim() });
  }

  private drop(connection: Connection, lastWord?: HostFrame): void {
    if (!this.connections.delete(connection)) return;
    connection.session?.end();
    if (lastWord) connection.peer.send(JSON.stringify(lastWord));
    connection.peer.close();
  }
}
