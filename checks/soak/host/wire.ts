import type { LinkServer } from '@greenbook/host';
import type { OpenLinkSocket } from '@greenbook/host-link';
import type { World } from '../world.ts';

/** Where a device's socket leads: one life of the host. */
export interface Listener {
  links: LinkServer;
  isAlive(): boolean;
}

/** A device's own signal. */
export interface Reception {
  /** The percentage of frames that meet trouble. */
  hazard: number;
  /** In a tunnel, nothing passes either way until then. */
  blockedUntil: number;
}

/** Frames keep their order, as on any WebSocket. They are held up, sent again, and cut off with or without a word. */
export function unreliableWire(
  world: World,
  reception: Reception,
  listener: () => Listener | undefined,
): OpenLinkSocket {
  const { clock, dice } = world;
  return (handlers) => {
    const host = listener();
    let isCut = !host?.isAlive();

    function direction(): (arrive: () => void) => void {
      let lastAt = 0;
      return (arrive) => {
        const delayMs = dice.chance(reception.hazard) ? dice.pick([80, 400, 1500, 2500, 5000]) : 0;
        lastAt = Math.max(lastAt, clock.now() + delayMs, reception.blockedUntil);
        clock.after(lastAt - clock.now(), arrive);
      };
    }
    const [up, down] = [direction(), direction()];

    function cut(): void {
      isCut = true;
      world.note(() => 'a link is cut');
      if (dice.chance(60)) down(() => handlers.onClose());
      if (dice.chance(60)) up(() => host?.isAlive() && events?.onClose());
    }

    /** What has left a host arrives even if the host then dies. */
    function carry(way: typeof up, arrive: () => void): void {
      if (!isCut && dice.chance(reception.hazard / 5)) cut();
      if (!isCut) way(arrive);
    }

    const events = isCut
      ? undefined
      : host?.links.accept({
          send: (frame) => host.isAlive() && carry(down, () => handlers.onFrame(frame)),
          close: () => host.isAlive() && carry(down, () => handlers.onClose()),
        });
    down(() => (events ? handlers.onOpen() : handlers.onClose()));

    return {
      send(text) {
        const arrive = (): void => (host?.isAlive() ? events?.onFrame(text) : down(() => handlers.onClose()));
        carry(up, arrive);
        if (text.startsWith('{"type":"command"') && dice.chance(reception.hazard)) carry(up, arrive);
      },
      close: () => carry(up, () => host?.isAlive() && events?.onClose()),
    };
  };
}
