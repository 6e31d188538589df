import { type Edit, fieldName, type Sentence } from '@greenbook/strategy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack } from '../../../ui/stack.tsx';
import { Tap } from '../../../ui/tap.tsx';
import { Text } from '../../../ui/text.tsx';
import { makeStyles, radius, space } from '../../../ui/theme.ts';

interface Props {
  sentence: Sentence;
  /** How many groups it lies in. */
  depth?: number;
  onEdit(edit: Edit): void;
}

const useStyles = makeStyles((colors) => ({
  line: { columnGap: space.xs + 2 },
  nested: { borderLeftWidth: 2, borderColor: colors.line, paddingLeft: space.s },
  target: { justifyContent: 'center', maxWidth: '100%' },
  part: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
}));

/** Words, and between them the parts that a tap changes. Each part's test id is `part-` and its field. */
export function SentenceView({ sentence, depth = 0, onEdit }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack row wrap style={[styles.line, depth > 0 && [styles.nested, { marginLeft: (depth - 1) * space.m }]]}>
      {sentence.map((part, index) =>
        typeof part === 'string' ? (
          <Text key={index} color="muted">
            {part}
          </Text>
        ) : (
          <Tap
            key={index}
            aria-label={`${part.text}. Change: ${part.edit.label}`}
            testID={`part-${fieldName(part.edit.path)}`}
            style={styles.target}
            onPress={() => onEdit(part.edit)}
          >
            <View style={styles.part}>
              <Text strong align="center">
                {part.text}
              </Text>
            </View>
          </Tap>
        ),
      )}
    </Stack>
  );
}
