import { type Market } from '@greenbook/domain';
import { findMatchOfEvent } from '@greenbook/text';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type Desk, useDesk } from '../../trading/desk.ts';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Text } from '../../ui/text.tsx';
import { isUnderWay, stageOf } from './match-words.ts';
import type { ScoresState } from './read-scores.ts';
import { ScoreAge } from './score-age.tsx';
import { useBackendScores, useGeneratedScores, useScoresOrigin } from './use-scores.ts';

/** A market opened further ahead of its start than this has no strip, and causes no polling. */
const SHOWN_FROM_MS = 2 * 3_600_000;

/** The age shows wherever its figure fits, and the words after that may be cut. */
const styles = StyleSheet.create({ age: { flexGrow: 1, flexBasis: 40 } });

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MOST_IN_CONTROL };

function whyNoScore({ scores, delayed }: ScoresState): string {
  if (delayed) return 'Scores delayed';
  return scores ? 'No live score' : 'Loading the score';
}

interface Props {
  market: Market;
  /** Takes the place of a score that is missing or behind, and leaves out a current one's age. */
  otherwise?: ReactElement;
}

function Strip({ market, otherwise, scores, delayed }: Props & ScoresState): ReactElement {
  const { format } = useDesk();
  const matches = scores?.source === 'sample' ? undefined : scores?.matches;
  const match = useMemo(() => {
    const timed = (matches ?? []).map((each) => ({ ...each, kickoff: Date.parse(each.kickoff), each }));
    return findMatchOfEvent({ eventName: market.event.name, startTime: market.startTime }, timed)?.each;
  }, [market, matches]);

  if (otherwise && (!match || delayed || match.status === 'SCHEDULED')) return otherwise;
  if (!scores || !match) {
    return (
      <Text size="micro" color="muted" {...ONE_LINE}>
        {whyNoScore({ scores, delayed })}
      </Text>
    );
  }
  const stage = stageOf(match, format);
  const started = match.homeScore !== null && match.awayScore !== null;
  return (
    <>
      {started && (
        <Text size="small" strong {...ONE_LINE} testID="score">
          {match.homeScore}–{match.awayScore}
        </Text>
      )}
      <Text size="micro" strong color={isUnderWay(match) && !delayed ? 'accent' : 'muted'} {...ONE_LINE}>
        {match.status === 'SCHEDULED' ? `Kick-off ${stage}` : stage}
      </Text>
      {scores.source !== 'generated' && !otherwise && (
        <ScoreAge size="micro" asOf={scores.asOf} delayed={delayed} style={styles.age} />
      )}
    </>
  );
}

function BackendStrip({ backend, ...props }: Props & { backend: string }): ReactElement {
  const { scores, delayed } = useBackendScores(backend);
  return <Strip {...props} scores={scores} delayed={delayed} />;
}

function GeneratedStrip({ day, ...props }: Props & { day: NonNullable<Desk['day']> }): ReactElement {
  return <Strip {...props} scores={useGeneratedScores(day)} delayed={false} />;
}

/**
 * A soccer market's score, minute and age, as separate items for a row that drops what it has no room for.
 * The sample's scores are never shown here, nor today's beside a replay.
 */
export function ScoreStrip(props: Props): ReactElement | null {
  const origin = useScoresOrigin();
  const { prices } = useDesk();
  const [openedAt] = useState(Date.now);
  if (!origin || prices === 'replay' || props.market.startTime - openedAt > SHOWN_FROM_MS)
    return props.otherwise ?? null;
  return 'day' in origin ? <GeneratedStrip {...props} {...origin} /> : <BackendStrip {...props} {...origin} />;
}
