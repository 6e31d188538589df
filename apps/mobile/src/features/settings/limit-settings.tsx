import type { LossLimit } from '@greenbook/engine';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import type { Format } from '../../state/format.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { selectSettings, settingsEdited } from '../../state/synced.ts';
import { useDesk } from '../../trading/desk.ts';
import { useSend } from '../../trading/use-send.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row, SwitchRow } from '../../ui/rows.tsx';
import { LimitRow } from './limit-row.tsx';
import { NumberSetting } from './number-setting.tsx';

const SAFER_GAMBLING = 'https://safergambling.betfair.com/';

function describe({ next, profitToday, lockedLoss, known, reached }: LossLimit, format: Format): string {
  const locked = lockedLoss > 0 ? ` A further ${format.money(lockedLoss)} is lost in unsettled markets.` : '';
  const today = known
    ? `${reached ? 'Reached. ' : ''}Today: ${format.profit(profitToday)} after commission.${locked}`
    : "Today's results have not been read yet.";
  if (!next) return today;
  const change = next.limit === undefined ? 'Ends' : `Rises to ${format.money(next.limit)}`;
  return `${today} ${change} on ${format.date(next.at)} at ${format.time(next.at)}.`;
}

export function LimitSettings(): ReactElement {
  const { account, format } = useDesk();
  const dispatch = useAppDispatch();
  const send = useSend();
  const { currency } = account.stakeRules;
  const cap = useAppSelector((state) => selectSettings(state).marketCaps[currency]);
  const accountCap = useAppSelector((state) => selectSettings(state).accountCaps[currency]);
  const lossLimit = useAppSelector(({ trading }) => trading.lossLimit);
  const halted = useAppSelector(({ trading }) => trading.halted);
  const transactions = useAppSelector(({ trading }) => trading.transactionsThisHour);
  return (
    <>
      <SwitchRow
        title="Halt trading"
        detail="Nothing new is placed. Cancels, cash-outs, offsets and stops still work."
        value={halted}
        testID="halt"
        onChange={(next) => void send({ type: 'setHalted', halted: next })}
      />
      <LimitRow
        title="Daily loss limit"
        detail={describe(lossLimit, format)}
        explanation="Once today's losses reach it, settled or locked in, you can place only bets that lower your worst case. A tighter limit applies at once; a looser one after 24 hours."
        limit={lossLimit.limit}
        testID="loss-limit"
        onSave={(limit) => void send({ type: 'setLossLimit', limit: limit ?? null })}
      />
      <LimitRow
        title="Cap per market"
        detail="The most that one market may lose."
        explanation="A bet that would take a market's worst case past the cap is refused. Cancelling, and bets that lower the worst case, always go through."
        limit={cap ?? undefined}
        testID="market-cap"
        onSave={(limit, edited) => edited && dispatch(settingsEdited({ marketCaps: { [currency]: limit ?? null } }))}
      />
      <LimitRow
        title="Cap on the account"
        detail="The most that all markets together may lose."
        explanation="A bet that would take the sum of every market's worst case past the cap is refused. Cancelling and closing always go through."
        limit={accountCap ?? undefined}
        testID="account-cap"
        onSave={(limit, edited) => edited && dispatch(settingsEdited({ accountCaps: { [currency]: limit ?? null } }))}
      />
      <NumberSetting
        name="maxTransactionsPerHour"
        title="Transactions an hour"
        detail={`${format.count(transactions)} so far. New bets stop here. Betfair charges past 5,000.`}
        step={100}
        testID="transaction-limit"
      />
      <Row
        role="link"
        title="Betfair's safer gambling tools"
        detail="Deposit limits, time-outs and self-exclusion."
        testID="safer-gambling"
        onPress={() => void Linking.openURL(SAFER_GAMBLING)}
      >
        <Icon glyph={ExternalLink} color="muted" size={18} />
      </Row>
    </>
  );
}
