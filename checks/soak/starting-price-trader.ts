import { SIDES } from '@greenbook/domain';
import { type Happenings, type Scene, send } from './scene.ts';

function betOnClose(scene: Scene, takeSp: boolean): unknown {
  const { dice } = scene.world;
  const { market } = scene;
  const [index, side] = [market.someRunner(), dice.pick(SIDES)];
  const leg = {
    ...market.script.runner(index),
    side,
    price: market.priceFor(index, side, dice.int(1, 4)),
    sizing: { mode: 'fixed', amount: dice.pick([400, 1000, 1500]) } as const,
    atStartingPrice: takeSp ? undefined : dice.pick(['any', 'limit']),
  };
  return send(scene, {
    type: 'place',
    marketId: market.marketId,
    marketVersion: market.script.book.version,
    origin: 'slip',
    legs: [leg],
    exits: { offsetTicks: dice.pick([0, 2]), stopTicks: dice.pick([0, 3]), trailing: false },
    persistence: 'MARKET_ON_CLOSE',
  });
}

const betAtSp = (scene: Scene): unknown => betOnClose(scene, false);
const takeSp = (scene: Scene): unknown => betOnClose(scene, true);

/** For a run with a starting-price market. */
export const STARTING_PRICE_TRADES: Happenings = {
  betAtSp: [7, betAtSp],
  takeSp: [5, takeSp],
};
