import { type ReactElement, useState } from 'react';
import { useServices } from '../../state/services.ts';
import { useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { GoLiveSheet } from '../../trading/go-live-sheet.tsx';
import { useLeaveGuard } from '../../trading/leave-guard.tsx';
import { Button } from '../../ui/button.tsx';
import { Row, SwitchRow } from '../../ui/rows.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { PracticeKeySheet } from './practice-key-sheet.tsx';
import { ResultSheet } from './result-sheet.tsx';
import { useAwaitingResult, usePaper } from './use-paper.ts';

const ON_PRICES = { generated: 'simulated markets', exchange: 'real prices', replay: 'this replay' };

function ModeSwitch(): ReactElement {
  const { mode, prices, host } = useDesk();
  const { session } = useServices();
  const signedIn = useAppSelector((state) => state.session.signedIn || state.host.address !== undefined);
  const { guard, question } = useLeaveGuard();
  const [goingLive, setGoingLive] = useState(false);

  function change(on: boolean): void {
    if (on) guard('Practise', () => session.setPracticeMode(true));
    else setGoingLive(true);
  }

  if (host && mode === 'practice') {
    return <Row title="Practice mode" detail="Your host trades play money. No bet reaches Betfair." />;
  }
  return (
    <>
      <SwitchRow
        title="Practice mode"
        detail={
          mode === 'practice' ? `Play money on ${ON_PRICES[prices]}. No bet reaches Betfair.` : 'Trade with play money.'
        }
        value={mode === 'practice'}
        onChange={change}
        testID="practice-mode"
      />
      {question}
      {goingLive && (
        <GoLiveSheet signedIn={signedIn} endsReplay={prices === 'replay'} onClose={() => setGoingLive(false)} />
      )}
    </>
  );
}

function Balance(): ReactElement | null {
  const { format, prices } = useDesk();
  const { session } = useServices();
  const balance = usePaper((paper) => paper.balance());
  const [asking, setAsking] = useState(false);
  if (balance === undefined) return null;
  return (
    <>
      <Row title="Practice balance" detail={`${format.money(balance)} before open bets`} testID="practice-balance">
        <Button
          label="Reset"
          aria-label="Reset the practice balance"
          testID="practice-reset"
          onPress={() => setAsking(true)}
        />
      </Row>
      {asking && (
        <ConfirmSheet
          title="Reset practice?"
          message={`Your practice bets, stops and history on ${ON_PRICES[prices]} are deleted, and the balance starts again. This cannot be undone.`}
          confirmLabel="Reset"
          onConfirm={() => void session.resetPractice()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function DelayedKey(): ReactElement | null {
  const signedIn = useAppSelector((state) => state.session.signedIn);
  const hasKey = useAppSelector(({ device }) => device.practiceKey !== '');
  const [editing, setEditing] = useState(false);
  if (!signedIn) return null;
  return (
    <>
      <Row
        title="Practice prices"
        detail={hasKey ? 'Real, through your delayed key' : 'Simulated. Add your delayed key for real prices.'}
        testID="practice-key-row"
        onPress={() => setEditing(true)}
      />
      {editing && <PracticeKeySheet onClose={() => setEditing(false)} />}
    </>
  );
}

function AwaitedResults(): ReactElement {
  const { paper } = useDesk();
  const awaiting = useAwaitingResult();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = awaiting.find(({ marketId }) => marketId === chosenId);
  return (
    <>
      {awaiting.map(({ marketId, name, event }) => (
        <Row
          key={marketId}
          title={paper?.deadHeat(marketId) ? 'Say who tied to settle' : 'Enter the runs to settle'}
          detail={`${event.name}, ${name}`}
          testID={`line-result-${marketId}`}
          onPress={() => setChosenId(marketId)}
        />
      ))}
      {chosen && <ResultSheet market={chosen} onClose={() => setChosenId(undefined)} />}
    </>
  );
}

export function PracticeSettings(): ReactElement {
  return (
    <>
      <ModeSwitch />
      <Balance />
      <DelayedKey />
      <AwaitedResults />
    </>
  );
}
