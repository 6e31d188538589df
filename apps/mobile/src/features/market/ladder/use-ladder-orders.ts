import type { Market, Price, Side, Sizing } from '@greenbook/domain';
import { tick, warn } from '../../../platform/haptics';
import { useAppDispatch, useAppSelector } from '../../../state/store.ts';
import { toastShown } from '../../../state/toasts.ts';
import { sendClose } from '../../../trading/cash-out/use-close.ts';
import { optionsOf, useTactic } from '../../../trading/staking/tactics.ts';
import { useSend } from '../../../trading/use-send.ts';
import type { Ticket } from '../ticket.ts';
import type { Aim } from './touch.ts';

interface LadderOrders {
  bet(aim: Aim, side: Side): void;
  hedge(aim: Aim): void;
  cancel(aim: Aim): void;
  move(aim: Aim, price: Price): void;
}

/** What the ladder's cells ask of the engine. */
export function useLadderOrders(market: Market, sizing: Sizing, openSlip: (ticket: Ticket) => void): LadderOrders {
  const { marketId } = market;
  const send = useSend();
  const dispatch = useAppDispatch();
  const oneClick = useAppSelector(({ device }) => device.oneClick);
  const options = optionsOf(useTactic(market));

  return {
    bet({ runner, price, version }, side) {
      const ticket = { runner, side, price, version, sizing };
      if (!oneClick) return openSlip(ticket);
      const legs = [{ ...runner, side, price, sizing }];
      void send({ type: 'place', marketId, marketVersion: version, origin: 'oneClick', legs, ...options }).then(
        (result) => {
          if (result.status === 'sent') tick();
          else if (result.status === 'confirm') openSlip({ ...ticket, reason: result.message });
        },
      );
    },

    hedge({ runner, price, version, hedge }) {
      if (!hedge) return;
      const goal = { type: 'hedge', runner, price, origin: 'oneClick', persistence: options.persistence } as const;
      void sendClose(send, { marketId, goal, marketVersion: version, plan: hedge.plan }).then((result) => {
        if (result.status === 'confirm')
          openSlip({ runner, side: hedge.side, price, version, closing: true, reason: result.message });
      });
      tick();
    },

    cancel({ orders }) {
      if (!orders) return;
      void send({ type: 'cancel', scope: { ids: orders.bets.map((bet) => bet.id) } });
      tick();
    },

    move({ column, orders, stops, version }, price) {
      tick();
      if (column !== 'mine') {
        for (const stop of stops ?? []) void send({ type: 'moveStop', stopId: stop.id, trigger: price });
        return;
      }
      for (const { id } of orders?.bets ?? []) {
        void send({ type: 'move', bet: id, price, marketVersion: version, origin: 'oneClick' }).then((result) => {
          if (result.status !== 'confirm') return;
          warn();
          const message = `Not moved. ${result.message} To move it anyway, use Unmatched.`;
          dispatch(toastShown({ tone: 'warning', message }));
        });
      }
    },
  };
}
