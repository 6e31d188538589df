import { JURISDICTIONS, type Jurisdiction } from '@greenbook/betfair';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { entries } from 'remeda';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/rows.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';

export function JurisdictionField({
  value,
  onChange,
}: {
  value: Jurisdiction;
  onChange(value: Jurisdiction): void;
}): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap testID="sign-in-jurisdiction" onPress={() => setOpen(true)}>
        <Stack row grow gap="s">
          <Text size="small" color="muted">
            Account
          </Text>
          <Stack grow>
            <Text align="right">{JURISDICTIONS[value]}</Text>
          </Stack>
          <Icon glyph={ChevronDown} color="muted" />
        </Stack>
      </Tap>
      {open && (
        <Sheet flush title="Where is your account held?" onClose={() => setOpen(false)}>
          {entries(JURISDICTIONS).map(([jurisdiction, name]) => (
            <Row
              key={jurisdiction}
              title={name}
              role="radio"
              aria-checked={jurisdiction === value}
              onPress={() => {
                onChange(jurisdiction);
                setOpen(false);
              }}
            >
              {jurisdiction === value && <Icon glyph={Check} color="accent" />}
            </Row>
          ))}
        </Sheet>
      )}
    </>
  );
}
