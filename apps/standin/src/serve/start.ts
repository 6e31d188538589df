import type { Clock, MarketSource } from '@greenbook/simulator';
import type { StandInSettings } from '../settings.ts';
import { createStandIn, type StandIn } from '../stand-in.ts';
import { STREAM_PATH, startHttpServer } from './http-server.ts';
import { type Listener, LOOPBACK } from './listener.ts';
import { MovableClock } from './movable-clock.ts';
import { startTlsServer } from './tls-server.ts';

export interface RunningStandIn<Source extends MarketSource = MarketSource> extends StandIn {
  url: string;
  /** The stream over a WebSocket. */
  streamUrl: string;
  /** The stream over TLS. */
  streamPort: number;
  /** The TLS stream's, as PEM. */
  certificate: string;
  clock: MovableClock;
  source: Source;
  close(): Promise<void>;
}

interface Serving<Source> {
  /** A free one by default. */
  port?: number | undefined;
  streamPort?: number | undefined;
  source(clock: Clock): Source | Promise<Source>;
}

/** Serves a stand-in on loopback, in real time. */
export async function startStandIn<Source extends MarketSource>(
  options: StandInSettings & Serving<Source>,
): Promise<RunningStandIn<Source>> {
  const clock = new MovableClock();
  const source = await options.source(clock);
  const standIn = await createStandIn({ ...options, clock, source });
  const listeners: Listener[] = [];

  async function close(): Promise<void> {
    standIn.stop();
    source.stop();
    clock.stop();
    await Promise.all(listeners.map((listener) => listener.close()));
  }

  try {
    const http = await startHttpServer(standIn, options.port ?? 0);
    listeners.push(http);
    const tls = await startTlsServer(standIn, options.streamPort ?? 0);
    listeners.push(tls);
    return {
      ...standIn,
      url: `http://${LOOPBACK}:${http.port}`,
      streamUrl: `ws://${LOOPBACK}:${http.port}${STREAM_PATH}`,
      streamPort: tls.port,
      certificate: tls.certificate,
      clock,
      source,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
