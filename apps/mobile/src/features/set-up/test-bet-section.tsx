import type { Finding } from '@greenbook/betfair';
import { type ReactElement, useState } from 'react';
import { type Fault, faultOf } from '../../state/fault.ts';
import { useDesk } from '../../trading/desk.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Block, Heading } from '../../ui/rows.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { FindingRow } from './finding-row.tsx';
import { findTestBet, runTestBet, type TestBet } from './test-bet.ts';

const NO_MARKET: Fault = { message: 'No market suits a test bet just now. Try again later.' };

interface Props {
  finding: Finding | undefined;
  onFinding(finding: Finding | undefined): void;
}

export function TestBetSection({ finding, onFinding }: Props): ReactElement {
  const desk = useDesk();
  const [busy, setBusy] = useState(false);
  const [offered, setOffered] = useState<TestBet>();
  const [fault, setFault] = useState<Fault>();

  function work(job: () => Promise<void>): void {
    setBusy(true);
    setFault(undefined);
    job()
      .catch((error: unknown) => setFault(faultOf(error)))
      .finally(() => setBusy(false));
  }

  async function offer(): Promise<void> {
    const bet = await findTestBet(desk);
    setOffered(bet);
    if (!bet) setFault(NO_MARKET);
  }

  async function place(bet: TestBet): Promise<void> {
    onFinding(undefined);
    onFinding(await runTestBet(desk, bet));
  }

  return (
    <>
      <Heading>Then try a real bet</Heading>
      {finding && <FindingRow finding={finding} />}
      <Block>
        <Text size="small" color="muted">
          Backs a short-priced runner at 1000 for the smallest stake, moves the bet and cancels it. You are asked first.
          {desk.mode === 'practice' && ' Turn Practice mode off to use it.'}
        </Text>
        {fault && <Notice tone="bad" testID="test-bet-fault" {...fault} />}
        <Button
          label="Try a test bet"
          testID="test-bet"
          disabled={desk.mode === 'practice'}
          busy={busy}
          onPress={() => work(offer)}
        />
      </Block>
      {offered && (
        <ConfirmSheet
          title="Place a real bet?"
          message={`Back ${offered.runner.name} for ${desk.format.money(offered.stake)} at 1000, in ${offered.market.event.name}, ${offered.market.name}. Greenbook then moves it to 990 and cancels it. If anyone takes it first, you could lose that stake.`}
          confirmLabel="Place bet"
          onConfirm={() => work(() => place(offered))}
          onClose={() => setOffered(undefined)}
        />
      )}
    </>
  );
}
