import type { Finding } from '@greenbook/betfair';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { useRowStyles } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { MENDED_IN_SETTINGS } from './phone-findings.ts';

const LOOKS = {
  pass: { glyph: CircleCheck, color: 'accent', word: 'Passed' },
  fail: { glyph: CircleX, color: 'loss', word: 'Failed' },
  skipped: { glyph: CircleMinus, color: 'muted', word: 'Not tried' },
} as const;

export function FindingRow({ finding }: { finding: Finding }): ReactElement {
  const { id, title, verdict, message, quote, references = [] } = finding;
  const { glyph, color, word } = LOOKS[verdict];
  return (
    <View style={useRowStyles().row} testID={`finding-${id}`}>
      <Icon glyph={glyph} color={color} />
      <Stack grow>
        <Stack row gap="s">
          <Stack grow>
            <Text>{title}</Text>
          </Stack>
          <Text size="small" strong color={color}>
            {word}
          </Text>
        </Stack>
        <Text size="small" color={verdict === 'fail' ? 'text' : 'muted'}>
          {message}
        </Text>
        {[quote ?? [], references].flat().map((line, index) => (
          <Text key={index} size="micro" color="muted">
            {line}
          </Text>
        ))}
        {verdict === 'fail' && MENDED_IN_SETTINGS.includes(id) && (
          <Button label="Open the phone's settings" tone="quiet" onPress={() => void Linking.openSettings()} />
        )}
      </Stack>
    </View>
  );
}
