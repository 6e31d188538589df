import type { Market, Money, Runner } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDesk } from '../../../trading/desk.ts';
import { profitColor } from '../../../trading/position/profit.tsx';
import { shortProfit } from '../../../trading/position/short-profit.ts';
import { Move } from '../../../trading/price-history/move.tsx';
import { Tap } from '../../../ui/tap.tsx';
import { Caption } from '../caption.tsx';
import { Cloth } from '../race-card.tsx';
import { RunnerLabel } from '../runner-label.tsx';
import { runnerTag } from '../ticket.ts';
import type { GridLayout } from './grid-layout.ts';
import { useGridStyles } from './grid-styles.ts';
import { ProjectedPrice } from './projected-price.tsx';

export interface RunnerCellProps {
  market: Market;
  runner: Runner;
  layout: GridLayout;
  ifWins: Money | undefined;
  ifLoses: Money | undefined;
  ifPlaced: Money | undefined;
  out: boolean;
  onLadder(runner: Runner): void;
}

/** A word too long for the name's column is cut short, not broken over two lines. */
const UNBREAKABLE = /\S{13}/;

function Result({ word, amount, testID }: { word?: string; amount: Money; testID: string }): ReactElement {
  const { format } = useDesk();
  return (
    <Caption color="muted" testID={testID}>
      {word && `${word} `}
      <Caption strong color={profitColor(amount)}>
        {format.profit(amount)}
      </Caption>
    </Caption>
  );
}

/** Each way's other two results, which have one line between them. */
function PlacedOrNot({ ifPlaced, ifLoses, testID }: { ifPlaced: Money; ifLoses: Money; testID: string }): ReactElement {
  const { format } = useDesk();
  const figure = (amount: Money): ReactElement => (
    <Caption strong color={profitColor(amount)}>
      {shortProfit(format, amount)}
    </Caption>
  );
  return (
    <Caption
      color="muted"
      adjustsFontSizeToFit
      aria-label={`Placed ${format.profit(ifPlaced)}, not placed ${format.profit(ifLoses)}`}
      testID={testID}
    >
      Plc {figure(ifPlaced)} Not {figure(ifLoses)}
    </Caption>
  );
}

/** A runner's name, its card, its move and its profit. Beside the prices it has three lines, and the profit comes first. */
export function RunnerCell({
  market,
  runner,
  layout,
  ifWins,
  ifLoses,
  ifPlaced,
  out,
  onLadder,
}: RunnerCellProps): ReactElement {
  const styles = useGridStyles();
  const tag = runnerTag(runner);
  const ink = out ? 'muted' : 'text';
  const [yes, no] = market.marketType.includes('PLACE') ? ['Placed', 'Not'] : ['Wins', 'Loses'];
  const twoWay = ifLoses !== undefined;
  const { card } = runner;
  const move = <Move market={market} runner={runner} testID={`move-${tag}`} />;
  const projected = market.bspMarket && !out && <ProjectedPrice market={market} runner={runner} />;
  const results = (
    <>
      {ifWins !== undefined && <Result word={twoWay ? yes : undefined} amount={ifWins} testID={`profit-${tag}`} />}
      {twoWay && ifPlaced === undefined && <Result word={no} amount={ifLoses} testID={`loss-${tag}`} />}
      {twoWay && ifPlaced !== undefined && <PlacedOrNot {...{ ifPlaced, ifLoses }} testID={`placed-${tag}`} />}
    </>
  );
  const label = <RunnerLabel strong market={market} runner={runner} color={ink} />;
  if (layout.nameAbove) {
    return (
      <View style={styles.nameAbove}>
        {card && <Cloth card={card} />}
        <View style={styles.grows}>{label}</View>
        {projected}
        {move}
        {results}
      </View>
    );
  }
  const wraps = !card && !market.bspMarket && !twoWay && market.kind !== 'HANDICAP' && !UNBREAKABLE.test(runner.name);
  return (
    <Tap
      accessibilityHint="Opens its ladder"
      testID={`grid-name-${tag}`}
      style={[styles.nameBeside, { width: layout.cells.x }]}
      onPress={() => onLadder(runner)}
    >
      {wraps ? (
        <Caption size="small" strong color={ink} numberOfLines={2}>
          {runner.name}
        </Caption>
      ) : (
        <RunnerLabel strong stacked={ifWins === undefined} market={market} runner={runner} color={ink} />
      )}
      {twoWay ? (
        results
      ) : (
        <>
          {ifWins !== undefined && projected ? (
            // The profit has taken the starting price's place, so the draw and the jockey give way to it.
            <View style={styles.line}>
              {card && <Cloth card={{ ...card, draw: undefined }} />}
              {projected}
            </View>
          ) : (
            card && (
              <View style={styles.line}>
                <Cloth card={card} />
                <Caption color="muted" style={styles.shrinks}>
                  {card.jockey}
                </Caption>
              </View>
            )
          )}
          <View style={styles.figures}>
            <View style={styles.grows}>{ifWins === undefined ? projected : results}</View>
            {move}
          </View>
        </>
      )}
    </Tap>
  );
}
