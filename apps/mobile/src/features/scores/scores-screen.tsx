import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { useAppSelector } from '../../state/store.ts';
import type { Desk } from '../../trading/desk.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Empty, Loading } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { MatchList } from './match-list.tsx';
import { ScoreAge } from './score-age.tsx';
import { useBackendScores, useGeneratedScores, useScoresOrigin } from './use-scores.ts';

/** football-data.org's terms ask for these very words. */
const PROVIDER_CREDIT = 'Football data provided by the Football-Data.org API';

function Retry({ onRetry, tone }: { onRetry(): Promise<void>; tone?: 'quiet' }): ReactElement | null {
  const [busy, setBusy] = useState(false);
  const online = useAppSelector(({ session }) => session.online);
  const retry = (): void => {
    setBusy(true);
    void onRetry().then(() => setBusy(false));
  };
  return online ? <Button label="Try again" tone={tone} busy={busy} onPress={retry} testID="scores-retry" /> : null;
}

function BackendScores({ backend }: { backend: string }): ReactElement {
  const { scores, delayed, refresh } = useBackendScores(backend);
  if (!scores) {
    return (
      <Screen tab title="Scores">
        {delayed ? (
          <Empty
            glyph={CloudOff}
            title="Scores delayed"
            detail="They cannot be fetched just now, and will show when they can."
            testID="scores-delayed"
          >
            <Retry onRetry={refresh} />
          </Empty>
        ) : (
          <Loading label="Loading scores" />
        )}
      </Screen>
    );
  }
  const sample = scores.source === 'sample';
  return (
    <Screen
      tab
      title={sample ? 'Sample scores' : 'Scores'}
      actions={sample ? undefined : <ScoreAge asOf={scores.asOf} delayed={delayed} />}
    >
      {(sample || delayed) && (
        <Stack gap="s" pad="s" style={{ paddingBottom: 0 }}>
          {sample && (
            <Notice
              tone="warning"
              message="These matches are invented. The server has no scores provider."
              testID="scores-sample"
            />
          )}
          {delayed && (
            <Notice tone="warning" message="Scores delayed. These are the last that arrived." testID="scores-delayed">
              <Retry tone="quiet" onRetry={refresh} />
            </Notice>
          )}
        </Stack>
      )}
      <MatchList matches={scores.matches} current={!sample && !delayed} />
      {!sample && (
        <Stack pad="xs">
          <Text size="micro" color="muted" align="center" testID="scores-credit">
            {PROVIDER_CREDIT}
          </Text>
        </Stack>
      )}
    </Screen>
  );
}

function GeneratedScores({ day }: { day: NonNullable<Desk['day']> }): ReactElement {
  return (
    <Screen tab title="Scores" subtitle="Generated matches, for practice">
      <MatchList matches={useGeneratedScores(day).matches} current />
    </Screen>
  );
}

export function ScoresScreen(): ReactElement {
  const origin = useScoresOrigin();
  if (origin) return 'day' in origin ? <GeneratedScores {...origin} /> : <BackendScores {...origin} />;
  return (
    <Screen tab title="Scores">
      <Empty
        glyph={CloudOff}
        title="Scores are not set up"
        detail="This build of Greenbook has no server to fetch them from. Trading works without them."
        testID="scores-not-set-up"
      />
    </Screen>
  );
}
