import {
  eventTitle,
  type Market,
  netPosition,
  provisoOf,
  type RunnerId,
  runnerKey,
  runnerPositions,
  settledByScore,
} from '@greenbook/domain';
import Slider from '@react-native-community/slider';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { counted } from '../../state/format.ts';
import { useNavigator } from '../../state/routes.ts';
import { useAppSelector } from '../../state/store.ts';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Figure } from '../../ui/figures.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SideBySide } from '../../ui/side-by-side.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { space, TARGET, useTheme } from '../../ui/theme.ts';
import { useStrayTap } from '../../ui/touch-region.tsx';
import { useDesk } from '../desk.ts';
import { runnerName } from '../markets/runner-name.ts';
import { reasonLabel } from '../markets/tradable.ts';
import { useMatched } from '../markets/use-market.ts';
import { outcomeLines } from '../position/outcome-lines.ts';
import { OutcomeTable } from '../position/outcome-table.tsx';
import { Profit } from '../position/profit.tsx';
import { alteredShare, cashOutCaveat, whyNoBets } from './cash-out-words.ts';
import { hasWork, useCloseQuote } from './close-quote.ts';
import { LegList } from './leg-list.tsx';
import { useCloseOnPress } from './use-close.ts';

const HEADINGS = {
  oneWinner: 'If the winner is',
  severalWinners: 'Each runner by itself',
  margin: 'Winning margin',
  total: 'Total',
  runs: 'Runs',
};

const LOW_SCREEN = 520;

const SHARES = [25, 50, 75, 100].map((value) => ({ value, label: value === 100 ? 'All' : `${value}%` }));

const styles = StyleSheet.create({
  chips: { gap: space.s },
  slider: { flex: 1, height: TARGET },
  percent: { minWidth: 48 },
});

function ShareChoice({ percent, onChange }: { percent: number; onChange(percent: number): void }): ReactElement {
  const { colors } = useTheme();
  const isStrayTap = useStrayTap();
  return (
    <Stack>
      <Segmented
        label="How much to close"
        options={SHARES}
        value={percent}
        onChange={onChange}
        testID="cash-out-share"
      />
      <Stack row gap="s">
        <Slider
          aria-label="Percentage to close"
          aria-valuemin={5}
          aria-valuemax={100}
          aria-valuenow={percent}
          testID="cash-out-slider"
          tapToSeek
          minimumValue={5}
          maximumValue={100}
          step={5}
          value={percent}
          onValueChange={(next) => isStrayTap() || onChange(next)}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <Text strong align="right" style={styles.percent} testID="cash-out-percent">
          {percent}%
        </Text>
      </Stack>
    </Stack>
  );
}

interface RunnerProps {
  market: Market;
  runner: RunnerId | undefined;
  onChange(runner: RunnerId | undefined): void;
}

function RunnerChoice({ market, runner, onChange }: RunnerProps): ReactElement | null {
  const held = [...runnerPositions(market.kind, useMatched(market.marketId)).values()].filter(
    (each) => netPosition(each) !== 0,
  );
  if (held.length < 2 && runner === undefined) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      <Chip label="Whole market" selected={runner === undefined} onPress={() => onChange(undefined)} />
      {held.map(({ key, selectionId, handicap }) => (
        <Chip
          key={key}
          label={runnerName(market, { selectionId, handicap })}
          selected={runner !== undefined && runnerKey(runner) === key}
          testID={`cash-out-runner-${key}`}
          onPress={() => onChange({ selectionId, handicap })}
        />
      ))}
    </ScrollView>
  );
}

/** One market's cash-out in full: a share of it or one runner, with every outcome before and after. */
export function CashOutSheet({ market, onClose }: { market: Market; onClose(): void }): ReactElement {
  const { marketId, event } = market;
  const { format } = useDesk();
  const navigator = useNavigator();
  const low = useWindowDimensions().height < LOW_SCREEN;
  const [percent, setPercent] = useState(100);
  const [runner, setRunner] = useState<RunnerId>();
  const quote = useCloseQuote(market, { type: 'cashOut', percent, runner });
  const press = useCloseOnPress(quote, { onSent: onClose });
  const { plan, reason, cancels } = quote;
  const busy = useAppSelector(({ trading }) => trading.trading[marketId]?.closing);
  const caveat = cashOutCaveat(market, quote, format);
  const share = alteredShare(quote) ?? percent;
  const action = `Cash out${share < 100 ? ` ${share}%` : ''}${plan?.raisesWorstCase ? ' anyway' : ''}`;
  const idle = cancels > 0 ? `Cancel ${counted(cancels, 'bet')}` : whyNoBets(quote);

  const showScores = (): void => {
    onClose();
    navigator.navigate('Scoreline', { eventId: event.id, eventName: event.name });
  };

  const choices = (
    <>
      <RunnerChoice market={market} runner={runner} onChange={setRunner} />
      <ShareChoice percent={percent} onChange={setPercent} />
    </>
  );
  // In the footer the choices stay put under the thumb while the figures change. A low screen has no room for them there.
  const footer = (
    <>
      {!low && choices}
      <SideBySide>
        {plan && (
          <Stack row wrap gap="s">
            <Figure whole caption={provisoOf(plan.after) ? 'Quoted' : 'Worst result after'}>
              <Profit size="title" amount={plan.profit} testID="cash-out-quote" />
            </Figure>
            <Figure whole caption="After commission">
              <Profit size="title" amount={plan.profitAfterCommission} testID="cash-out-net" />
            </Figure>
          </Stack>
        )}
        <Button
          tone={plan?.raisesWorstCase ? 'danger' : 'primary'}
          label={reason ? reasonLabel(reason) : plan?.legs.length === 0 ? idle : action}
          testID="cash-out-send"
          busy={busy}
          disabled={reason !== undefined || !hasWork(quote)}
          {...press}
        />
      </SideBySide>
    </>
  );
  return (
    <Sheet
      title={eventTitle(market, format)}
      subtitle={market.name}
      testID="cash-out-sheet"
      onClose={onClose}
      footer={footer}
    >
      {caveat !== undefined && <Notice tone="warning" message={caveat} testID="cash-out-caveat" />}
      {low && choices}
      {plan && plan.before.type !== 'unsupported' && (
        <OutcomeTable
          testID="cash-out-outcomes"
          headings={[HEADINGS[plan.before.type], 'Now', 'After']}
          lines={outcomeLines(market, plan.before, plan.after)}
        />
      )}
      {plan && plan.legs.length > 0 && <LegList market={market} plan={plan} />}
      {cancels > 0 && (
        <Text size="small" color="muted">
          {counted(cancels, 'unmatched bet')} will be cancelled first.
        </Text>
      )}
      {settledByScore(market) && (
        <Button glyph={Grid3x3} label="Profit by final score" testID="cash-out-scoreline" onPress={showScores} />
      )}
    </Sheet>
  );
}
