import {
  bestPrice,
  findRunner,
  isEachWay,
  liability,
  type Market,
  opposite,
  type RunnerId,
  type Side,
  type Sizing,
  stakeFor,
} from '@greenbook/domain';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumBy } from 'remeda';
import { tick } from '../../../platform/haptics';
import { counted, sideName } from '../../../state/format.ts';
import { useAppSelector } from '../../../state/store.ts';
import { useDesk } from '../../../trading/desk.ts';
import { useGlance } from '../../../trading/prices/use-book.ts';
import { useSend } from '../../../trading/use-send.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Tap } from '../../../ui/tap.tsx';
import { makeStyles, radius, TARGET } from '../../../ui/theme.ts';
import { Caption, SIDE_INK } from '../caption.tsx';
import type { Holdings } from './holdings.ts';
import type { LadderCanvas } from './ladder-canvas.ts';
import type { NetStake } from './net-stake.ts';
import { marketTick } from './scroll.ts';

interface Subject {
  market: Market;
  runner: RunnerId;
}

interface Staked extends Subject {
  sizing: Sizing;
}

interface Props extends Staked {
  holdings: Holdings;
  canvas: LadderCanvas;
  top: number | undefined;
  rowCount: number;
  leftHanded: boolean;
  width: number;
}

const useStyles = makeStyles((colors) => ({
  rail: {
    flexDirection: 'row',
    height: TARGET,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  mirrored: { flexDirection: 'row-reverse' },
  cell: { flex: 7, alignItems: 'center', justifyContent: 'center' },
  narrow: { flex: 5.5 },
  away: { backgroundColor: colors.accentSoft, borderRadius: radius.control },
}));

const CancelSide = memo(function CancelSide(props: Subject & { count: number; side: Side }): ReactElement {
  const { market, runner, count, side } = props;
  const send = useSend();
  const styles = useStyles();
  const name = sideName(side, market.kind).toLowerCase();
  return (
    <Tap
      disabled={count === 0}
      testID={`cancel-${side.toLowerCase()}s`}
      style={[styles.cell, styles.narrow]}
      onPress={() => {
        void send({ type: 'cancel', scope: { marketId: market.marketId, runner, side } });
        tick();
      }}
    >
      <Caption color="muted">Cancel</Caption>
      <Caption strong color={SIDE_INK[side]}>
        {count === 0 ? `${name}s` : counted(count, name)}
      </Caption>
    </Tap>
  );
});

/** What the chosen stake stands to lose at the best price. */
function useRisk({ market, runner, sizing }: Staked, side: Side): string {
  const { format } = useDesk();
  const balance = useAppSelector(({ trading }) => trading.funds?.available ?? 0);
  const risk = useGlance(market.marketId, (book) => {
    const live = book && findRunner(book, runner);
    // After a goal one side can be empty, and the last trade far from any price that is left.
    const price = live && (bestPrice(live, side) ?? bestPrice(live, opposite(side)) ?? live.lastTraded);
    if (price === undefined) return undefined;
    const terms = { kind: market.kind, side, price };
    return liability(terms, stakeFor(sizing, terms, balance));
  });
  return risk === undefined ? '–' : format.money(risk);
}

/** Each side's, in its side's colour. */
const Risks = memo(function Risks(subject: Staked): ReactElement {
  const [back, lay] = [useRisk(subject, 'BACK'), useRisk(subject, 'LAY')];
  const spoken = (side: Side, risk: string): string => `${sideName(side, subject.market.kind)} risks ${risk}`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${spoken('BACK', back)}, ${spoken('LAY', lay)}`}
      style={useStyles().cell}
      testID="risks"
    >
      <Caption color="muted" maxFontSizeMultiplier={1}>
        Risks
      </Caption>
      <Caption strong testID="risk-back" color={SIDE_INK.BACK} maxFontSizeMultiplier={1}>
        {back}
      </Caption>
      <Caption strong testID="risk-lay" color={SIDE_INK.LAY} maxFontSizeMultiplier={1}>
        {lay}
      </Caption>
    </View>
  );
});

const PAGING = [
  { name: 'higher', label: 'Show higher prices' },
  { name: 'lower', label: 'Show lower prices' },
];

/** It points to where the market has gone, and is lit while the rows follow it. */
function Recentre({ market, runner, canvas, top, rowCount }: Props): ReactElement {
  const styles = useStyles();
  const follows = useAppSelector(({ device }) => device.ladderFollows);
  const away = useGlance(market.marketId, (book) => {
    const live = book && findRunner(book, runner);
    const at = live && marketTick(market.ladder, live, rowCount);
    if (at === undefined || top === undefined) return undefined;
    return at > top + 0.5 ? 'above' : at < top - rowCount + 0.5 ? 'below' : undefined;
  });
  return (
    <IconButton
      label={away ? `Recentre: the market is ${away}` : 'Recentre'}
      glyph={away ? { above: ChevronsUp, below: ChevronsDown }[away] : LocateFixed}
      color={away || follows ? 'accent' : 'text'}
      testID="recentre"
      style={[styles.narrow, away && styles.away]}
      onPress={() => canvas.recentre()}
      accessibilityActions={PAGING}
      onAccessibilityAction={({ nativeEvent }) =>
        canvas.scrollBy(nativeEvent.actionName === 'higher' ? rowCount : -rowCount)
      }
    />
  );
}

function Position({ market, net }: { market: Market; net: NetStake | undefined }): ReactElement {
  const { format } = useDesk();
  return (
    <View accessible style={useStyles().cell} testID="ladder-position">
      {net ? (
        <>
          <Caption strong adjustsFontSizeToFit color={SIDE_INK[net.side]} maxFontSizeMultiplier={1}>
            {`${sideName(net.side, market.kind)} ${isEachWay(market.kind) ? '2×' : ''}${format.stake(net.size)}`}
          </Caption>
          <Caption strong maxFontSizeMultiplier={1}>{`at ${format.price(Math.round(net.price), market.kind)}`}</Caption>
        </>
      ) : (
        <Caption color="muted" maxFontSizeMultiplier={1}>
          No net stake
        </Caption>
      )}
    </View>
  );
}

const ROOM_FOR_FIVE = 260;

/** Under the rows, where the thumb rests. With room for only one of them, a position takes the place of the risks. */
export function Rail(props: Props): ReactElement {
  const { market, runner, sizing, holdings, leftHanded, width } = props;
  const { net } = holdings;
  const countOf = (side: Side): number =>
    sumBy([...holdings.orders.values()], (own) => (own.side === side ? own.bets.length : 0));
  const roomy = width === 0 || width >= ROOM_FOR_FIVE;
  const styles = useStyles();
  return (
    <View style={[styles.rail, leftHanded && styles.mirrored]}>
      <CancelSide market={market} runner={runner} count={countOf('BACK')} side="BACK" />
      {(roomy || !net) && <Risks {...{ market, runner, sizing }} />}
      <Recentre {...props} />
      {(roomy || net) && <Position market={market} net={net} />}
      <CancelSide market={market} runner={runner} count={countOf('LAY')} side="LAY" />
    </View>
  );
}
