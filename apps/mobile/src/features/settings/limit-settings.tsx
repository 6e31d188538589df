import type { LossLimit } from '@greenbook/engine';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import type { Format } from '../../state/format.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { selectSettings, settingsEdited } from '../../state/synced.ts';
import { useDesk } from '../../trading/desk.ts';
import { useReport } from '../../trading/use-report.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/rows.tsx';
import { LimitRow } from './limit-row.tsx';

const SAFER_GAMBLING = 'https://safergambling.betfair.com/';

function describe({ next, profitToday, reached }: LossLimit, format: Format): string {
  const today = `${reached ? 'Reached. ' : ''}Today: ${format.profit(profitToday)} after commission.`;
  if (!next) return today;
  const change = next.limit === undefined ? 'Ends' : `Rises to ${format.money(next.limit)}`;
  return `${today} ${change} on ${format.date(next.at)} at ${format.time(next.at)}.`;
}

export function LimitSettings(): ReactElement {
  const { engine, account, format } = useDesk();
  const dispatch = useAppDispatch();
  const report = useReport();
  const { currency } = account.stakeRules;
  const cap = useAppSelector((state) => selectSettings(state).marketCaps[currency]);
  const lossLimit = useAppSelector(({ trading }) => trading.lossLimit);
  return (
    <>
      <LimitRow
        title="Daily loss limit"
        detail={describe(lossLimit, format)}
        explanation="Once today's settled losses reach it, you can place only bets that lower your worst case. A tighter limit applies at once; a looser one after 24 hours."
        limit={lossLimit.limit}
        testID="loss-limit"
        onSave={(limit) => void engine.setLossLimit(limit).then(report)}
      />
      <LimitRow
        title="Cap per market"
        detail="The most that one market may lose."
        explanation="A bet that would take a market's worst case past the cap is refused. Cancelling, and bets that lower the worst case, always go through."
        limit={cap ?? undefined}
        testID="market-cap"
        onSave={(limit, edited) => edited && dispatch(settingsEdited({ marketCaps: { [currency]: limit ?? null } }))}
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
