import type { LiveMatch } from '@greenbook/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDesk } from '../../trading/desk.ts';
import { Icon } from '../../ui/icon.tsx';
import { useRowStyles } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { isUnderWay, stageOf } from './match-words.ts';

interface Props extends LiveMatch {
  /** Sample and delayed scores are never coloured as live. */
  current: boolean;
  opening: boolean;
  onOpen(match: LiveMatch): void;
}

const styles = StyleSheet.create({
  stage: { minWidth: 56 },
  name: { flex: 1, minWidth: 0 },
  end: { width: 20, alignItems: 'center' },
});

function Side({ name, goals, live }: { name: string; goals: number | null; live: boolean }): ReactElement {
  return (
    <Stack row gap="s" align="baseline">
      <Text numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text strong color={live ? 'accent' : 'text'}>
        {goals}
      </Text>
    </Stack>
  );
}

/** The match comes as separate props, so that a poll renders only the rows that changed. */
export const MatchRow = memo(function MatchRow({ current, opening, onOpen, ...match }: Props): ReactElement {
  const { colors } = useTheme();
  const stage = stageOf(match, useDesk().format);
  const live = current && isUnderWay(match);
  return (
    <Tap
      accessibilityHint="Shows its markets"
      aria-busy={opening}
      testID={`match-${match.matchId}`}
      style={useRowStyles().row}
      onPress={() => onOpen(match)}
    >
      <Text size="small" strong={isUnderWay(match)} color={live ? 'accent' : 'muted'} style={styles.stage}>
        {stage}
      </Text>
      <Stack grow gap="xs">
        <Side name={match.home} goals={match.homeScore} live={live} />
        <Side name={match.away} goals={match.awayScore} live={live} />
      </Stack>
      <View style={styles.end}>
        {opening ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon glyph={ChevronRight} color="muted" size={18} />
        )}
      </View>
    </Tap>
  );
});
