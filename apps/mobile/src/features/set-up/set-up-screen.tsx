import { type Finding, findingsAsText } from '@greenbook/betfair';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { shareFile } from '../../platform/share-file';
import { faultOf } from '../../state/fault.ts';
import { counted } from '../../state/format.ts';
import { useServices } from '../../state/services.ts';
import { useAppDispatch } from '../../state/store.ts';
import { toastShown } from '../../state/toasts.ts';
import { useDesk } from '../../trading/desk.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Block } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Stack } from '../../ui/stack.tsx';
import { FindingRow } from './finding-row.tsx';
import { TestBetSection } from './test-bet-section.tsx';

function Summary({ findings, checking }: { findings: Finding[]; checking: boolean }): ReactElement {
  const count = (verdict: Finding['verdict']): number => findings.filter((each) => each.verdict === verdict).length;
  const tried = `${count('pass')} passed${count('skipped') > 0 ? `, ${count('skipped')} not tried` : ''}.`;
  const [tone, message] = checking
    ? (['neutral', 'Checking. No bet is placed.'] as const)
    : count('fail') > 0
      ? (['bad', `${counted(count('fail'), 'check')} failed, ${tried}`] as const)
      : ([count('pass') > 0 ? 'good' : 'neutral', `Nothing failed: ${tried}`] as const);
  return <Notice tone={tone} message={message} testID="set-up-summary" />;
}

/** It checks as it opens, so that it is one tap from Settings. */
export function SetUpScreen(): ReactElement {
  const { session } = useServices();
  const { feed } = useDesk();
  const dispatch = useAppDispatch();
  const [findings, setFindings] = useState<Finding[]>([]);
  const [testBet, setTestBet] = useState<Finding>();
  const [checking, setChecking] = useState(true);
  const started = useRef(false);

  const check = useCallback(
    () =>
      void session
        .checkSetUp((finding) => setFindings((found) => [...found, finding]))
        .finally(() => setChecking(false)),
    [session],
  );
  useEffect(() => {
    if (!started.current) check();
    started.current = true;
  }, [check]);

  function checkAgain(): void {
    setFindings([]);
    setChecking(true);
    check();
  }

  const all = testBet ? [...findings, testBet] : findings;
  function share(): void {
    const heading = `Greenbook set-up check, ${new Date(feed.timeOfDay()).toISOString()}, ${Platform.OS} ${Platform.Version}`;
    shareFile('greenbook-set-up.txt', 'text/plain', `${heading}\n\n${findingsAsText(all)}\n`).catch((error: unknown) =>
      dispatch(toastShown({ tone: 'bad', ...faultOf(error) })),
    );
  }

  return (
    <Screen
      scroll
      title="Check my set-up"
      testID="set-up"
      footer={
        <Stack row gap="s">
          <Button
            grow
            label="Check again"
            glyph={RotateCw}
            busy={checking}
            testID="set-up-again"
            onPress={checkAgain}
          />
          <Button
            grow
            tone="primary"
            label="Share"
            glyph={Share}
            disabled={checking}
            testID="set-up-share"
            onPress={share}
          />
        </Stack>
      }
    >
      <Block>
        <Summary findings={all} checking={checking} />
      </Block>
      {findings.map((finding) => (
        <FindingRow key={finding.id} finding={finding} />
      ))}
      {!checking && findings[0]?.verdict === 'pass' && <TestBetSection finding={testBet} onFinding={setTestBet} />}
    </Screen>
  );
}
